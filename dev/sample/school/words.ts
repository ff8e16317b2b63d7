// All invented: no real student, and no ministry text.
export const FIRST_NAMES =
  'Ada,Ali Eren,Alperen,Arda,Asya,Aylin,Azra,Baran,Belinay,Berk,Buse,Can,Ceren,Çağan,Çınar,Defne,Deniz,Doruk,Duru,Ecrin,Efe,Ela,Elif Naz,Emir,Eylül,Göktuğ,Güneş,Hira Nur,Ilgaz,Irmak,İpek,İsmail,Kaan,Kerem,Melis,Mert,Miraç,Nehir,Nisa,Oğuzhan,Ömer Asaf,Öykü,Poyraz,Rüzgâr,Selin,Şevval,Toprak,Umut,Yağmur,Yiğit,Yusuf,Zehra,Zeynep'.split(
    ',',
  );

export const LAST_NAMES =
  'Akpınarlı,Alaçamlı,Bağdere,Bozyamaç,Çakıltaş,Çamözü,Dalgıçer,Derinkuyu,Ekinova,Erdemsoy,Gökyaka,Gülpınar,Günalp,Ilıcak,İncesu,Karlıtepe,Kayabağ,Kumsalcı,Meşeli,Narlıca,Ovacıklı,Özgüneş,Sarıyaz,Söğütlü,Şenyayla,Taşlıca,Tekinalp,Ulubağ,Üzümcü,Yelkenci'.split(
    ',',
  );

/** A unit, then its topics. Each topic takes two weeks. */
export const UNITS = [
  ['Uzay', 'Uzay araçları', 'Gök cisimleri', 'Yıldızların yaşamı'],
  ['Kuvvet ve Enerji', 'Kütle ve ağırlık', 'İş ve enerji', 'Enerji dönüşümleri'],
  ['Vücudumuz', 'Sindirim', 'Dolaşım', 'Solunum ve boşaltım'],
  ['Işık', 'Işığın kırılması', 'Mercekler', 'Görme'],
  ['Madde', 'Atomun yapısı', 'Saf maddeler', 'Karışımlar'],
  ['Elektrik ve Çevre', 'Elektriklenme', 'Besin zinciri', 'Geri dönüşüm', 'Su kaynakları'],
];

export const NOTES = {
  development: [
    'Deney raporlarını artık düzenli tutuyor. Grafik yorumlamada biraz daha alıştırmaya ihtiyacı var.',
    'Grup çalışmasında söz almaya başladı; açıklamaları giderek netleşiyor.',
  ],
  parent: [
    'Annesiyle görüşüldü. Evde her gün yirmi dakika tekrar yapılması kararlaştırıldı. Bir ay sonra yeniden konuşulacak.',
    'Babasına proje takvimi anlatıldı. Malzeme konusunda destek olacaklar.',
  ],
  guidance: ['Sınavlardan önce kaygılandığını söyledi. Rehber öğretmene bilgi verildi.'],
};

export const BEHAVIOURS = {
  positive: ['Derse hazırlıklı geldi', 'Arkadaşına yardım etti', 'Güzel bir soru sordu'],
  development: ['Ödevi eksik', 'Dikkati dağıldı'],
};

export const TASKS = ['Güneş sistemi modeli', 'Evde enerji tasarrufu', 'Dönem projesi'];
export const TOPICS = [
  'Uzay kirliliği',
  'Su roketi',
  'Güneş fırını',
  'Akciğer modeli',
  'Basit teleskop',
  'Kompost yapımı',
];
export const STEPS = ['Konu seçildi', 'Taslak', 'Teslim'];

export const SCHOOL_NAMES = {
  schoolName: 'Örnekköy Ortaokulu',
  teacherName: 'Suna Yelkenci',
  branch: 'Fen Bilimleri',
  principalName: 'Kemal Ulubağ',
};
