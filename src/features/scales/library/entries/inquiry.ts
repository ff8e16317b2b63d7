import { criterion, RUBRIC_LEVELS, type ScaleEntry } from '../entry';

export const EXPERIMENT: ScaleEntry = {
  key: 'experiment',
  type: 'rubric',
  grades: [3, 12],
  name: ['Deney Değerlendirme Ölçeği', 'Experiment'],
  summary: [
    'Hipotezden sonuca, bir deneyin beş adımı.',
    'Five steps of an experiment, from hypothesis to conclusion.',
  ],
  levels: RUBRIC_LEVELS,
  groups: [
    {
      criteria: [
        criterion('FBAB6', 'Hipotez kurma', 'Forming a hypothesis', [
          ['Bir tahminde bulunmuyor.', 'Makes no prediction.'],
          ['Tahmini var ama sınanabilir değil.', 'The prediction cannot be tested.'],
          ['Sınanabilir bir hipotez kuruyor.', 'Forms a hypothesis that can be tested.'],
          [
            'Sınanabilir hipotezini bildikleriyle gerekçelendiriyor.',
            'Grounds a testable hypothesis in what is known.',
          ],
        ]),
        criterion('FBAB7', 'Değişkenleri belirleme', 'Handling variables', [
          ['Değişkenleri ayırt edemiyor.', 'Cannot tell the variables apart.'],
          ['Değişkenleri yardımla belirliyor.', 'Identifies the variables with help.'],
          ['Neyi değiştirip neyi ölçeceğini biliyor.', 'Knows what to change and what to measure.'],
          ['Diğer değişkenleri de sabit tutuyor.', 'Also keeps the other variables constant.'],
        ]),
        criterion('D16', 'Güvenli çalışma', 'Working safely', [
          ['Uyarılara rağmen kurallara uymuyor.', 'Ignores the rules despite warnings.'],
          ['Kurallara hatırlatılınca uyuyor.', 'Follows the rules when reminded.'],
          ['Araçları doğru ve güvenli kullanıyor.', 'Uses equipment correctly and safely.'],
          [
            'Tehlikeyi önceden görüyor, çalışma alanını temiz bırakıyor.',
            'Foresees hazards and leaves the bench clean.',
          ],
        ]),
        criterion('FBAB1', 'Gözlem ve kayıt', 'Observing and recording', [
          ['Kayıt tutmuyor.', 'Keeps no record.'],
          ['Kayıtları eksik ya da birimsiz.', 'Records are incomplete or lack units.'],
          ['Verileri eksiksiz ve birimleriyle yazıyor.', 'Records all data, with units.'],
          [
            'Ölçümü tekrarlıyor, verileri tablo ya da grafikle gösteriyor.',
            'Repeats measurements and shows them in a table or graph.',
          ],
        ]),
        criterion('FBAB8', 'Sonuca varma', 'Reaching a conclusion', [
          ['Vardığı sonuç verilerle ilgisiz.', 'The conclusion is unrelated to the data.'],
          ['Verileri aktarıyor ama yorumlamıyor.', 'Restates the data without interpreting it.'],
          ['Verilere dayanan bir sonuca varıyor.', 'Reaches a conclusion based on the data.'],
          [
            'Sonucu hipotezle karşılaştırıyor, hata kaynaklarını tartışıyor.',
            'Compares the result with the hypothesis and discusses errors.',
          ],
        ]),
      ],
    },
  ],
};

export const PROBLEM_SOLVING: ScaleEntry = {
  key: 'problem-solving',
  type: 'rubric',
  grades: [2, 12],
  name: ['Problem Çözme Ölçeği', 'Problem solving'],
  summary: ['Yalnızca sonucu değil, çözüm yolunu da puanlar.', 'Scores the method as well as the answer.'],
  levels: RUBRIC_LEVELS,
  groups: [
    {
      criteria: [
        criterion('MAB2', 'Problemi anlama', 'Understanding the problem', [
          ['Verileni ve isteneni ayıramıyor.', 'Cannot separate what is given from what is asked.'],
          ['Verileni ve isteneni yardımla buluyor.', 'Finds what is given and asked with help.'],
          ['Verileni ve isteneni kendisi belirliyor.', 'Identifies what is given and asked unaided.'],
          [
            'Problemi kendi sözleriyle anlatıyor, gereksiz bilgiyi ayıklıyor.',
            'Restates the problem and sets aside what is not needed.',
          ],
        ]),
        criterion('MAB2.1', 'Çözüm yolu seçme', 'Choosing a method', [
          ['Rastgele işlemler deniyor.', 'Tries operations at random.'],
          ['Seçtiği yol problemin bir bölümüne uyuyor.', 'The method fits part of the problem.'],
          ['Probleme uygun bir yol seçiyor.', 'Chooses a method that fits.'],
          [
            'Birkaç yolu karşılaştırıp en elverişlisini seçiyor.',
            'Compares methods and picks the most useful.',
          ],
        ]),
        criterion('KB3.2', 'Çözümü uygulama', 'Carrying it out', [
          ['Çözümü yarıda bırakıyor.', 'Leaves the solution unfinished.'],
          ['Adımlarda sonucu bozan yanlışlar var.', 'Faulty steps spoil the result.'],
          ['Adımlar doğru, küçük bir işlem hatası var.', 'The steps are right, with a small slip.'],
          ['Bütün adımlar ve sonuç doğru.', 'Every step and the result are right.'],
        ]),
        criterion('MAB3.1', 'Çözümü gösterme', 'Showing the working', [
          ['Yalnızca sonucu yazıyor.', 'Writes only the answer.'],
          ['Adımların bir bölümünü gösteriyor.', 'Shows some of the steps.'],
          ['Adımları izlenebilir biçimde yazıyor.', 'Sets out steps that can be followed.'],
          [
            'Çözümü şekil, tablo ya da sembollerle de açıklıyor.',
            'Also explains with a figure, table or symbols.',
          ],
        ]),
        criterion('MAB1.1', 'Sonucu kontrol etme', 'Checking the result', [
          ['Sonucunu kontrol etmiyor.', 'Does not check the result.'],
          ['Hatırlatılınca işlemlerine yeniden bakıyor.', 'Looks over the working when reminded.'],
          [
            'Sonucun mantıklı olup olmadığını kendisi kontrol ediyor.',
            'Checks unprompted that the result makes sense.',
          ],
          ['Sonucu başka bir yolla doğruluyor.', 'Confirms the result by another method.'],
        ]),
      ],
    },
  ],
};
