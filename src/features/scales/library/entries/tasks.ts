import { criterion, FIVE_LEVELS, RUBRIC_LEVELS, YES_NO, type ScaleEntry } from '../entry';

export const PROJECT: ScaleEntry = {
  key: 'project',
  type: 'rubric',
  grades: [4, 12],
  name: ['Proje Değerlendirme Ölçeği', 'Project'],
  summary: [
    'Planlamadan sunuma, projenin sekiz aşaması.',
    'Eight stages of a project, from the plan to the talk.',
  ],
  levels: RUBRIC_LEVELS,
  groups: [
    {
      title: ['Hazırlık', 'Preparation'],
      criteria: [
        criterion('KB2.8', 'Amacı belirleme', 'Setting the aim', [
          ['Projenin amacı belli değil.', 'The project has no stated aim.'],
          ['Amaç yazılmış ama çok genel.', 'The aim is stated but too broad.'],
          ['Amaç açık ve konuya uygun.', 'The aim is clear and suits the topic.'],
          [
            'Amaç, araştırılabilir bir soruya dönüştürülmüş.',
            'The aim is framed as a question that can be investigated.',
          ],
        ]),
        criterion('SDB1.2', 'Çalışmayı planlama', 'Planning the work', [
          ['Çalışma planı yok.', 'There is no plan of work.'],
          ['Adımlar sıralanmış ama takvim yok.', 'Steps are listed, without dates.'],
          ['Adımlar ve takvim belli, çoğuna uyulmuş.', 'Steps and dates are set and mostly kept.'],
          ['Plana uyulmuş, gerektiğinde plan güncellenmiş.', 'The plan is kept, and revised when needed.'],
        ]),
      ],
    },
    {
      title: ['İçerik', 'Content'],
      criteria: [
        criterion('KB2.6', 'Bilgi toplama', 'Gathering information', [
          ['Tek kaynaktan olduğu gibi aktarılmış.', 'Copied from a single source.'],
          ['Birkaç kaynak var ama belirtilmemiş.', 'A few sources are used but not named.'],
          ['Uygun kaynaklar kullanılmış ve belirtilmiş.', 'Suitable sources are used and named.'],
          [
            'Farklı türde güvenilir kaynaklar karşılaştırılmış.',
            'Reliable sources of several kinds are compared.',
          ],
        ]),
        criterion('OB1', 'Bilginin doğruluğu', 'Accuracy', [
          ['Temel bilgilerde yanlışlar var.', 'Key facts are wrong.'],
          [
            'Temel bilgiler doğru, ayrıntılarda yanlışlar var.',
            'Key facts are right; some details are wrong.',
          ],
          ['Bilgiler doğru, küçük eksikler var.', 'Facts are right, with small gaps.'],
          [
            'Bilgiler doğru, eksiksiz ve kanıtlarla desteklenmiş.',
            'Facts are right, complete and backed by evidence.',
          ],
        ]),
        criterion('KB2.10', 'Sonuç çıkarma', 'Drawing conclusions', [
          ['Bir sonuca varılmamış.', 'No conclusion is reached.'],
          ['Sonuç var ama bulgularla bağı zayıf.', 'The conclusion is loosely tied to the findings.'],
          ['Sonuç bulgulara dayanıyor.', 'The conclusion follows from the findings.'],
          [
            'Sonuç bulgulara dayanıyor ve yeni öneriler getiriyor.',
            'The conclusion follows from the findings and suggests next steps.',
          ],
        ]),
        criterion('E3.11', 'Özgünlük', 'Originality', [
          ['Hazır bir örnek aynen alınmış.', 'An existing example is reproduced.'],
          ['Hazır bir örnekte küçük değişiklikler yapılmış.', 'An existing example is slightly changed.'],
          ['Öğrencinin kendi fikirleri görülüyor.', "The student's own ideas can be seen."],
          ['Fikir de ürün de öğrenciye özgü.', "Both the idea and the product are the student's own."],
        ]),
      ],
    },
    {
      title: ['Sunum', 'Presentation'],
      criteria: [
        criterion('KB2.13', 'Raporun düzeni', 'The report', [
          ['Bölümler dağınık, izlemek zor.', 'Sections are jumbled and hard to follow.'],
          ['Bölümler var, sırası yer yer karışıyor.', 'Sections exist but are sometimes out of order.'],
          ['Rapor düzenli ve anlaşılır.', 'The report is orderly and clear.'],
          [
            'Rapor düzenli; tablo ve görseller anlatımı güçlendiriyor.',
            'The report is orderly, and tables and pictures strengthen it.',
          ],
        ]),
        criterion('SDB2.1', 'Projeyi sunma', 'Presenting the project', [
          ['Metinden okuyor, soruları yanıtlayamıyor.', 'Reads from the page and cannot answer questions.'],
          ['Ana hatları anlatıyor, sorularda zorlanıyor.', 'Gives the outline but struggles with questions.'],
          [
            'Kendi sözleriyle anlatıyor, çoğu soruyu yanıtlıyor.',
            'Speaks in their own words and answers most questions.',
          ],
          ['Konuya hâkim, soruları örneklerle yanıtlıyor.', 'Knows the subject and answers with examples.'],
        ]),
      ],
    },
  ],
};

export const PERFORMANCE: ScaleEntry = {
  key: 'performance',
  type: 'rubric',
  grades: [3, 12],
  name: ['Performans Görevi Ölçeği', 'Performance task'],
  summary: [
    'Her derse uyan, her biri 20 puanlık beş ölçüt.',
    'Five criteria for any subject, each worth 20 points.',
  ],
  levels: RUBRIC_LEVELS,
  groups: [
    {
      criteria: [
        criterion('KB2.14', 'Görevi anlama', 'Understanding the task', [
          ['Çalışma, istenenle ilgili değil.', 'The work does not address the task.'],
          ['İstenenlerin bir bölümü karşılanmış.', 'Some of what was asked is done.'],
          ['İstenenlerin çoğu karşılanmış.', 'Most of what was asked is done.'],
          ['İstenenlerin tümü karşılanmış.', 'Everything asked for is done.'],
        ]),
        criterion('KB2.20', 'Bilgiyi kullanma', 'Using knowledge', [
          [
            'Dersin kavramları yok ya da yanlış kullanılmış.',
            'Ideas from the lessons are missing or misused.',
          ],
          ['Kavramlar anılmış ama uygulanmamış.', 'Ideas are named but not applied.'],
          ['Kavramlar doğru uygulanmış.', 'Ideas are applied correctly.'],
          [
            'Kavramlar birbiriyle ve günlük yaşamla ilişkilendirilmiş.',
            'Ideas are linked to each other and to daily life.',
          ],
        ]),
        criterion('D7', 'Ürünün niteliği', 'Quality of the product', [
          ['Ürün yarım kalmış.', 'The product is unfinished.'],
          ['Ürün tamam ama özensiz.', 'The product is complete but careless.'],
          ['Ürün düzenli ve amacına uygun.', 'The product is tidy and does its job.'],
          ['Ürün özenli, ayrıntıları düşünülmüş.', 'The product is careful, down to its details.'],
        ]),
        criterion('SDB1.2', 'Zamanı kullanma', 'Managing time', [
          ['Hatırlatmalara rağmen çok gecikmiş.', 'Very late despite reminders.'],
          ['Kısa bir gecikmeyle teslim edilmiş.', 'Handed in slightly late.'],
          ['Hatırlatılınca zamanında teslim edilmiş.', 'Handed in on time after a reminder.'],
          ['Her aşama, hatırlatılmadan zamanında bitmiş.', 'Every stage is on time without reminders.'],
        ]),
        criterion('SDB2.1', 'Çalışmasını açıklama', 'Explaining the work', [
          ['Ne yaptığını anlatamıyor.', 'Cannot say what was done.'],
          ['Ne yaptığını sorular yardımıyla anlatıyor.', 'Says what was done when prompted.'],
          ['Neyi nasıl yaptığını anlatıyor.', 'Explains what was done and how.'],
          ['Seçimlerinin nedenlerini de açıklıyor.', 'Also gives the reasons for their choices.'],
        ]),
      ],
    },
  ],
};

export const PRESENTATION: ScaleEntry = {
  key: 'presentation',
  type: 'rating',
  grades: [3, 12],
  name: ['Sunum Değerlendirme Ölçeği', 'Presentation'],
  summary: [
    'Sınıf önünde yapılan sunumlar için altı ölçüt.',
    'Six criteria for a talk in front of the class.',
  ],
  levels: FIVE_LEVELS,
  groups: [
    {
      criteria: [
        criterion('OB1', 'Konusuna hâkimdir', 'Knows the subject'),
        criterion('KB2.13', 'Bilgileri anlamlı bir sırayla verir', 'Presents ideas in a sensible order'),
        criterion('OB4', 'Görselleri amaca uygun kullanır', 'Uses visuals with purpose'),
        criterion('SDB2.1', 'Dinleyenlerin ilgisini canlı tutar', "Holds the audience's interest"),
        criterion('SDB1.2', 'Süresine uyar', 'Keeps to time'),
        criterion('E1.5', 'Soruları güvenle yanıtlar', 'Answers questions with confidence'),
      ],
    },
  ],
};

export const HOMEWORK: ScaleEntry = {
  key: 'homework',
  type: 'checklist',
  grades: [1, 12],
  name: ['Ödev Kontrol Listesi', 'Homework checklist'],
  summary: ['Sıraları gezerken işaretlenecek beş madde.', 'Five things to tick as you walk past the desks.'],
  levels: YES_NO,
  groups: [
    {
      criteria: [
        criterion('D16', 'Zamanında getirdi', 'Brought it on time'),
        criterion('D3', 'Bütün bölümleri yaptı', 'Did every part'),
        criterion('E3.7', 'Yönergeye uydu', 'Followed the instructions'),
        criterion('D6', 'Kendi emeğiyle hazırladı', 'Did the work themselves'),
        criterion('D7', 'Düzenli ve okunaklı yazdı', 'Wrote neatly and legibly'),
      ],
    },
  ],
};
