import { criterion, FIVE_LEVELS, FOUR_LEVELS, RUBRIC_LEVELS, YES_NO, type ScaleEntry } from '../entry';

export const SPEAKING: ScaleEntry = {
  key: 'speaking',
  type: 'rating',
  grades: [3, 12],
  name: ['Konuşma Becerisi Ölçeği', 'Speaking'],
  summary: [
    'Hazırlıklı ve hazırlıksız konuşmalar için on ölçüt.',
    'Ten criteria for prepared and unprepared speaking.',
  ],
  levels: FIVE_LEVELS,
  groups: [
    {
      title: ['İçerik', 'Content'],
      criteria: [
        criterion('TAB3.1', 'Konuşmaya uygun bir girişle başlar', 'Opens in a fitting way'),
        criterion('TAB3.2', 'Konudan ayrılmaz', 'Stays on the topic'),
        criterion('TAB3.2', 'Düşüncelerini örneklerle destekler', 'Supports ideas with examples'),
        criterion('TAB3.1', 'Konuşmasını toparlayarak bitirir', 'Rounds the talk off'),
      ],
    },
    {
      title: ['Dil', 'Language'],
      criteria: [
        criterion('TAB3.3', 'Sözcükleri doğru telaffuz eder', 'Pronounces words correctly'),
        criterion('TAB3.3', 'Yerinde ve çeşitli sözcükler seçer', 'Chooses apt and varied words'),
        criterion('TAB3.3', 'Anlaşılır cümleler kurar', 'Builds clear sentences'),
      ],
    },
    {
      title: ['Sunum', 'Delivery'],
      criteria: [
        criterion('TAB3.3', 'Sesini, vurgusunu ve tonunu ayarlar', 'Controls volume, stress and tone'),
        criterion('TAB3.1', 'Akıcı konuşur', 'Speaks fluently'),
        criterion('SDB2.1', 'Göz teması kurar, beden dilini kullanır', 'Uses eye contact and body language'),
      ],
    },
  ],
};

export const LISTENING: ScaleEntry = {
  key: 'listening',
  type: 'rating',
  grades: [1, 12],
  name: ['Dinleme/İzleme Becerisi Ölçeği', 'Listening'],
  summary: [
    'Dinleme/izleme sırasında ve sonrasında gözlenen altı ölçüt.',
    'Six criteria to observe during and after listening or viewing.',
  ],
  levels: FOUR_LEVELS,
  groups: [
    {
      criteria: [
        criterion('TAB1.1', 'Sonuna kadar dikkatle dinler', 'Listens closely to the end'),
        criterion('TAB1.2', 'Konuyu ve ana fikri bulur', 'Finds the topic and the main idea'),
        criterion('TAB1.2', 'Önemli ayrıntıları hatırlar', 'Recalls the details that matter'),
        criterion('TAB1.2', 'Bilmediği sözcükleri bağlamdan tahmin eder', 'Works out new words from context'),
        criterion('KB2.3', 'Dinlediğini sırasıyla özetler', 'Retells what was heard in order'),
        criterion('TAB1.4', 'Dinlediğiyle ilgili görüş bildirir', 'Gives an opinion on what was heard'),
      ],
    },
  ],
};

export const READING: ScaleEntry = {
  key: 'reading',
  type: 'rubric',
  grades: [3, 12],
  name: ['Okuduğunu Anlama Ölçeği', 'Reading'],
  summary: [
    'Ana fikirden değerlendirmeye, anlamanın beş yönü.',
    'Five sides of comprehension, from main idea to judgement.',
  ],
  levels: RUBRIC_LEVELS,
  groups: [
    {
      criteria: [
        criterion('TAB2.2', 'Ana fikri bulma', 'Finding the main idea', [
          ['Metnin konusunu söyleyemiyor.', 'Cannot say what the text is about.'],
          ['Konuyu söylüyor, ana fikri yardımla buluyor.', 'Names the topic; finds the main idea with help.'],
          ['Ana fikri kendi başına buluyor.', 'Finds the main idea unaided.'],
          [
            'Ana fikri yardımcı fikirlerle birlikte açıklıyor.',
            'Explains the main idea along with its supporting ideas.',
          ],
        ]),
        criterion('TAB2.2', 'Söz varlığı', 'Vocabulary', [
          ['Bilmediği sözcükte metinden kopuyor.', 'Loses the thread at an unknown word.'],
          ['Sözcüğün anlamını ipucu verilince buluyor.', "Finds a word's meaning when given a hint."],
          ['Sözcüğün anlamını bağlamdan çıkarıyor.', "Works out a word's meaning from context."],
          [
            'Yeni sözcükleri kendi cümlelerinde de kullanıyor.',
            'Also uses new words in their own sentences.',
          ],
        ]),
        criterion('KB2.10', 'Çıkarım yapma', 'Making inferences', [
          ['Yalnızca açıkça yazılanı tekrarlıyor.', 'Only repeats what is stated.'],
          ['Yönlendirilince basit çıkarımlar yapıyor.', 'Makes simple inferences when guided.'],
          ['Neden ve sonuçları kendisi çıkarıyor.', 'Infers causes and results unaided.'],
          ['Çıkarımlarını metinden kanıtlarla destekliyor.', 'Backs inferences with evidence from the text.'],
        ]),
        criterion('KB2.3', 'Özetleme', 'Summarising', [
          ['Birbirinden kopuk ayrıntılar sıralıyor.', 'Lists unconnected details.'],
          ['Özetinde önemli noktalar eksik.', 'The summary misses key points.'],
          ['Önemli noktaları sırasıyla veriyor.', 'Gives the key points in order.'],
          ['Kendi sözleriyle kısa ve eksiksiz özetliyor.', 'Sums up briefly and fully in their own words.'],
        ]),
        criterion('KB3.3', 'Metni değerlendirme', 'Judging the text', [
          ['Metinle ilgili görüş bildirmiyor.', 'Offers no view of the text.'],
          ['Görüş bildiriyor ama gerekçe göstermiyor.', 'Gives a view without a reason.'],
          ['Görüşünü gerekçesiyle söylüyor.', 'Gives a view and the reason for it.'],
          [
            'Yazarın amacını ve bakış açısını da sorguluyor.',
            "Also questions the writer's purpose and viewpoint.",
          ],
        ]),
      ],
    },
  ],
};

export const READING_ALOUD: ScaleEntry = {
  key: 'reading-aloud',
  type: 'checklist',
  grades: [1, 4],
  name: ['Sesli Okuma Kontrol Listesi', 'Reading aloud'],
  summary: [
    'İlkokulda akıcı okumayı izlemek için altı madde.',
    'Six signs of fluent reading in primary school.',
  ],
  levels: YES_NO,
  groups: [
    {
      criteria: [
        criterion('TAB2.1', 'Harf, hece ya da satır atlamadan okur', 'Skips no letters, syllables or lines'),
        criterion('TAB2.1', 'Sözcükleri hecelemeden okur', 'Reads whole words without sounding out'),
        criterion('TAB2.1', 'Noktalama işaretlerine dikkat eder', 'Pauses at punctuation'),
        criterion('E1.5', 'İşitilebilir bir sesle okur', 'Reads loudly enough to be heard'),
        criterion('TAB2.2', 'Vurgu ve tonlamaya dikkat eder', 'Matches the voice to the meaning'),
        criterion('TAB2.2', 'Okuduğuyla ilgili soruyu yanıtlar', 'Answers a question on the passage'),
      ],
    },
  ],
};

export const WRITING: ScaleEntry = {
  key: 'writing',
  type: 'rubric',
  grades: [3, 12],
  name: ['Yazma Becerisi Ölçeği', 'Writing'],
  summary: [
    'Her tür metin için içerik, düzen, dil ve yazım.',
    'Content, structure, language and spelling, for any kind of text.',
  ],
  levels: RUBRIC_LEVELS,
  groups: [
    {
      criteria: [
        criterion('TAB4.2', 'İçerik', 'Content', [
          ['Yazının bir ana fikri yok.', 'The text has no main idea.'],
          ['Ana fikir var ama geliştirilmemiş.', 'There is a main idea, left undeveloped.'],
          ['Ana fikir ayrıntılarla desteklenmiş.', 'The main idea is supported by details.'],
          ['Ana fikir özgün örneklerle derinleştirilmiş.', 'The main idea is deepened by original examples.'],
        ]),
        criterion('TAB4.1', 'Metnin düzeni', 'Structure', [
          ['Cümleler birbirinden kopuk.', 'Sentences do not connect.'],
          ['Giriş, gelişme ya da sonuç eksik.', 'The opening, middle or ending is missing.'],
          ['Bölümler tam ve sıralı.', 'All parts are present and in order.'],
          ['Paragraflar birbirine akıcı geçişlerle bağlanmış.', 'Paragraphs lead smoothly into one another.'],
        ]),
        criterion('TAB4.2', 'Sözcük seçimi', 'Choice of words', [
          ['Sözcükler sık sık yanlış anlamda kullanılmış.', 'Words are often misused.'],
          ['Sözcükler doğru ama sık tekrarlanmış.', 'Words are right but often repeated.'],
          ['Sözcükler yerinde ve çeşitli.', 'Words are apt and varied.'],
          ['Sözcük ve deyimler anlatımı canlandırıyor.', 'Words and idioms bring the text to life.'],
        ]),
        criterion('TAB4.3', 'Cümle yapısı', 'Sentences', [
          ['Cümlelerin çoğu eksik ya da bozuk.', 'Most sentences are incomplete or faulty.'],
          ['Cümleler anlaşılıyor, yer yer bozukluk var.', 'Sentences make sense, with some faults.'],
          ['Cümleler doğru ve açık.', 'Sentences are correct and clear.'],
          [
            'Farklı yapıda cümleler ustalıkla kullanılmış.',
            'Sentences of different kinds are used with skill.',
          ],
        ]),
        criterion('TAB4.3', 'Yazım ve noktalama', 'Spelling and punctuation', [
          ['Yanlışlar okumayı güçleştiriyor.', 'Mistakes make the text hard to read.'],
          ['Yanlışlar sık ama metin anlaşılıyor.', 'Mistakes are frequent, but the text can be followed.'],
          ['Birkaç küçük yanlış var.', 'There are a few small mistakes.'],
          ['Yazım ve noktalama baştan sona doğru.', 'Spelling and punctuation are right throughout.'],
        ]),
      ],
    },
  ],
};
