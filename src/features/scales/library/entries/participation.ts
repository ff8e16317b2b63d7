import { criterion, FIVE_LEVELS, FOUR_LEVELS, type ScaleEntry } from '../entry';

export const PARTICIPATION: ScaleEntry = {
  key: 'participation',
  type: 'rating',
  grades: [4, 12],
  name: ['Ders Etkinliklerine Katılım Ölçeği', 'Class participation'],
  summary: [
    'Dönemin katılım puanı için beş grupta 20 ölçüt.',
    "20 criteria in five groups, for the term's participation mark.",
  ],
  levels: FIVE_LEVELS,
  groups: [
    {
      title: ['Derse hazırlık', 'Preparation'],
      criteria: [
        criterion('D16', 'Derse zamanında gelir', 'Comes to the lesson on time'),
        criterion('E2.2', 'Ders araç gereçlerini getirir', 'Brings the materials needed'),
        criterion('SDB1.2', 'Konuya önceden göz atar', 'Looks over the topic beforehand'),
        criterion('D3', 'Ödevlerini zamanında tamamlar', 'Finishes homework on time'),
      ],
    },
    {
      title: ['Etkinliklere katılma', 'Taking part'],
      criteria: [
        criterion('E3.2', 'Dikkatini derse verir', 'Pays attention to the lesson'),
        criterion('E2.3', 'Söz almaya isteklidir', 'Volunteers to speak'),
        criterion('D14', 'Arkadaşlarını sözünü kesmeden dinler', 'Listens without interrupting'),
        criterion('SDB2.2', 'Grup çalışmasına katkı sağlar', 'Contributes to group work'),
      ],
    },
    {
      title: ['Araştırma ve sorgulama', 'Inquiry'],
      criteria: [
        criterion('E3.8', 'Konuyu derinleştiren sorular sorar', 'Asks questions that open up the topic'),
        criterion('KB2.6', 'Farklı kaynaklardan bilgi toplar', 'Gathers information from several sources'),
        criterion('OB1', 'Bilginin doğruluğunu sorgular', 'Checks whether information is sound'),
        criterion('KB2.10', 'Gözlemlerinden sonuç çıkarır', 'Draws conclusions from observations'),
      ],
    },
    {
      title: ['Sunum', 'Presentation'],
      criteria: [
        criterion('SDB2.1', 'Düşüncesini açıkça anlatır', 'Explains ideas clearly'),
        criterion('KB2.18', 'Görüşünü gerekçeyle destekler', 'Gives reasons for an opinion'),
        criterion('TAB3.3', 'Dersin kavramlarını yerinde kullanır', "Uses the subject's terms correctly"),
        criterion('KB2.3', 'Konuyu kendi sözleriyle özetler', 'Sums up in their own words'),
      ],
    },
    {
      title: ['Uygulama', 'Practice'],
      criteria: [
        criterion('E3.7', 'Yönergeleri sırasıyla uygular', 'Follows instructions in order'),
        criterion('KB3.2', 'Öğrendiğini yeni durumlarda kullanır', 'Applies learning to new situations'),
        criterion('E1.3', 'Başladığı çalışmayı bitirir', 'Sees work through to the end'),
        criterion('SDB1.3', 'Geri bildirimle hatalarını düzeltir', 'Uses feedback to correct mistakes'),
      ],
    },
  ],
};

export const SHORT_PARTICIPATION: ScaleEntry = {
  key: 'participation-short',
  type: 'rating',
  grades: [1, 12],
  name: ['Kısa Derse Katılım Ölçeği', 'Quick participation'],
  summary: ['Ders bitmeden doldurulabilecek beş ölçüt.', 'Five criteria that you can mark before the bell.'],
  levels: FOUR_LEVELS,
  groups: [
    {
      criteria: [
        criterion('D16', 'Derse hazır gelir', 'Comes prepared'),
        criterion('E3.2', 'Dikkatle dinler', 'Listens closely'),
        criterion('E2.3', 'Söz alır, soru sorar', 'Speaks up and asks'),
        criterion('SDB2.2', 'Arkadaşlarıyla çalışır', 'Works with others'),
        criterion('D3', 'Çalışmasını tamamlar', 'Finishes the work'),
      ],
    },
  ],
};
