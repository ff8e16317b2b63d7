import { criterion, FOUR_LEVELS, RUBRIC_LEVELS, HOW_OFTEN, type ScaleEntry } from '../entry';

export const GROUP_WORK: ScaleEntry = {
  key: 'group-work',
  type: 'rubric',
  grades: [2, 12],
  name: ['Grup Çalışması Ölçeği', 'Group work'],
  summary: [
    'Her öğrencinin gruba katkısını dört ölçütle puanlar.',
    "Scores each student's part in the group on four criteria.",
  ],
  levels: RUBRIC_LEVELS,
  groups: [
    {
      criteria: [
        criterion('E2.2', 'Görevini üstlenme', 'Doing their share', [
          ['Görevini başkalarına bırakıyor.', 'Leaves their share to others.'],
          ['Görevini hatırlatılınca yapıyor.', 'Does their share when reminded.'],
          ['Görevini zamanında yapıyor.', 'Does their share on time.'],
          ['Görevini bitirip arkadaşlarına destek oluyor.', 'Finishes their share and supports others.'],
        ]),
        criterion('SDB2.2', 'Fikir paylaşma', 'Sharing ideas', [
          ['Grup içi tartışmalara katılmıyor.', 'Stays out of the discussion.'],
          ['Sorulunca fikrini söylüyor.', 'Gives an idea when asked.'],
          ['Kendiliğinden fikir öneriyor.', 'Offers ideas unprompted.'],
          ['Başkalarının fikirlerini de geliştiriyor.', 'Also builds on the ideas of others.'],
        ]),
        criterion('SDB2.1', 'Arkadaşlarını dinleme', 'Listening to others', [
          ['Sık sık söz kesiyor.', 'Often interrupts.'],
          ['Dinliyor ama farklı görüşü dikkate almıyor.', 'Listens but passes over other views.'],
          ['Dinliyor ve saygıyla yanıt veriyor.', 'Listens and answers with respect.'],
          ['Herkesin söz almasını gözetiyor.', 'Sees that everyone is heard.'],
        ]),
        criterion('SDB3.2', 'Anlaşmazlıkları çözme', 'Settling disagreements', [
          ['Anlaşmazlıkta çalışmayı bırakıyor.', 'Stops working when there is a disagreement.'],
          ['Öğretmenin yardımıyla uzlaşıyor.', "Reaches agreement with the teacher's help."],
          ['Ortak karara uyuyor.', "Accepts the group's decision."],
          ['Herkesin benimseyeceği çözümler öneriyor.', 'Suggests solutions that everyone can accept.'],
        ]),
      ],
    },
  ],
};

export const SOCIAL_EMOTIONAL: ScaleEntry = {
  key: 'social-emotional',
  type: 'rating',
  grades: [1, 12],
  name: ['Sosyal-Duygusal Beceriler Gözlem Formu', 'Social-emotional skills'],
  summary: [
    'Dokuz sosyal-duygusal becerinin her biri için bir davranış.',
    'One behaviour for each of the nine social-emotional skills.',
  ],
  levels: HOW_OFTEN,
  groups: [
    {
      title: ['Benlik', 'Self'],
      criteria: [
        criterion('SDB1.1', 'Duygularını ve güçlü yanlarını tanır', 'Knows their feelings and strengths'),
        criterion('SDB1.2', 'Zorlandığında sakin kalır', 'Stays calm when things are hard'),
        criterion('SDB1.3', 'Yaşadıklarından ders çıkarır', 'Learns from experience'),
      ],
    },
    {
      title: ['Sosyal yaşam', 'With others'],
      criteria: [
        criterion(
          'SDB2.1',
          'İsteklerini kimseyi kırmadan dile getirir',
          'Says what they need without hurting others',
        ),
        criterion('SDB2.2', 'Ortak bir amaç için iş birliği yapar', 'Works with others towards a shared aim'),
        criterion('SDB2.3', 'Başkalarının duygularını fark eder', 'Notices how others feel'),
      ],
    },
    {
      title: ['Yeni durumlar', 'New situations'],
      criteria: [
        criterion('SDB3.1', 'Değişikliklere uyum sağlar', 'Adapts to change'),
        criterion('SDB3.2', 'Bir yol işe yaramayınca başkasını dener', 'Tries another way when one fails'),
        criterion(
          'SDB3.3',
          'Karar vermeden önce sonuçlarını düşünür',
          'Thinks of the consequences before deciding',
        ),
      ],
    },
  ],
};

export const VALUES: ScaleEntry = {
  key: 'values',
  type: 'rating',
  grades: [1, 12],
  name: ['Değerler Gözlem Formu', 'Values'],
  summary: [
    'Okulda gözlenebilen davranışlarla sekiz değer.',
    'Eight values, as behaviour that can be seen at school.',
  ],
  levels: HOW_OFTEN,
  groups: [
    {
      criteria: [
        criterion('D14', 'Farklı görüşlere saygı gösterir', 'Respects different views'),
        criterion('D16', 'Verdiği sözü tutar', 'Keeps promises'),
        criterion('D6', 'Hatasını dürüstçe kabul eder', 'Owns up to mistakes'),
        criterion('D1', 'Başkasının sırasını ve hakkını gözetir', 'Takes turns and plays fair'),
        criterion('D20', 'İhtiyacı olana yardım eder', 'Helps those who need it'),
        criterion('D12', 'Güçlük karşısında sabreder', 'Is patient with difficulty'),
        criterion('D17', 'Malzemeyi israf etmez', 'Does not waste materials'),
        criterion('D18', 'Sırasını ve çevresini temiz tutar', 'Keeps their desk and surroundings clean'),
      ],
    },
  ],
};

export const PRIMARY_OBSERVATION: ScaleEntry = {
  key: 'primary-observation',
  type: 'rating',
  grades: [1, 4],
  name: ['İlkokul Gözlem Formu', 'Primary observation form'],
  summary: [
    'Dört düzeyli gözlem formu. Ölçütleri planınızdaki öğrenme çıktılarına bağlayabilirsiniz.',
    "An observation form with four levels. You can link its criteria to your plan's outcomes.",
  ],
  levels: FOUR_LEVELS,
  groups: [
    {
      criteria: [
        criterion('KB2.14', 'Konuyu kendi sözleriyle anlatır', 'Explains the topic in their own words'),
        criterion('KB2.9', 'Günlük yaşamdan örnek verir', 'Gives examples from daily life'),
        criterion('KB2.7', 'Benzerlik ve farklılıkları bulur', 'Finds likenesses and differences'),
        criterion('KB3.2', 'Öğrendiğini etkinlikte uygular', 'Applies what was learnt in an activity'),
        criterion('E1.1', 'Merak ettiğini sorar', 'Asks about what makes them curious'),
        criterion('E1.2', 'Çalışmasını kendi başına sürdürür', 'Carries on working unaided'),
      ],
    },
  ],
};
