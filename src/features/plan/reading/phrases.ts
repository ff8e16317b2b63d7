// What plans write in and around their tables that is no topic or outcome.
import { fold } from '@/lib/text';
import { monthOf } from './when';

const LONGEST_PHRASE = 300;

/** Converts letter-spaced or vertical text, such as "h a f t a", to plain words. */
function removeLetterSpacing(folded: string): string {
  return /[a-z]{2}/.test(folded) ? folded : folded.replace(/([a-z])\s(?=[a-z])/g, '$1');
}

/** The folded words of a short text, without figures and signs. Empty for a long one. */
export function wordsOf(text: string): string {
  const short = text.length > LONGEST_PHRASE ? text.slice(0, 10 * LONGEST_PHRASE).replace(/\s+/g, ' ') : text;
  if (short.length > LONGEST_PHRASE) return '';
  return (removeLetterSpacing(fold(short)).match(/[a-z]+/g) ?? []).join(' ');
}

const BREAK = /tatil|somest|^yari ?yil$|(kurban|ramazan) bayram|\b(break|holiday)\b|(term|semester) holidays/;
const BREAK_WORD = new RegExp(
  '^((ara|yariyil)?tatil.*|somest.*|bayram.*|donem.*|ara|yari|yariyil|yili?|egitim|ogretim|kurban|ramazan|resmi|yaz|arife.*|' +
    'birinci|ikinci|i+|ve|hafta.*|tarihleri|arasi|break|holidays?|mid|midterm|half|term|semester|first|second|st|nd|rd|th|' +
    'winter|spring|autumn|week|the|of|eid|al|adha|fitr|ramadan|feast|sacrifice)$',
);

/** "1. DÖNEM ARA TATİLİ: 16-20 Kasım" is a break. "Tatil anılarım" is a topic. */
export function isBreak(text: string): boolean {
  if (!BREAK.test(wordsOf(text))) return false;
  const words = wordsOf(text.replace(/\([^()]*\)/g, '')) || wordsOf(text);
  return BREAK.test(words) && words.split(' ').every((word) => BREAK_WORD.test(word) || monthOf(word));
}

/** Says what kind of week it is. */
export function isWeekLabel(text: string): boolean {
  return /^((donem )?(ortak )?(sinav|yazili) haftasi|donem (ortak )?(sinavi?|yazili( sinavi?)?)|okul temelli planlama|sosyal etkinlik(ler)?( haftasi)?|exam week)$/.test(
    wordsOf(text),
  );
}

/** One of a language plan's skills, as a column's head or as a line in a cell. */
export function isSkillHeading(text: string): boolean {
  return /^(dinleme( (ve )?izleme)?|okuma|konusma|yazma|listening|reading|speaking|writing|spoken (interaction|production)|pronunciation)( becerisi| becerileri| skills?)?$/.test(
    wordsOf(text),
  );
}

export function isUnitHeading(text: string): boolean {
  return /^(unite|tema|ogrenme (alani|birimi)|unit|theme)\b/.test(wordsOf(text));
}

export function isPlanTitle(text: string): boolean {
  return /\b(plani?|sinif|grade)$/.test(wordsOf(text));
}

/** The line under a name in a signature block. */
export function isJobTitle(text: string): boolean {
  return (
    /\b(ogretmeni|muduru|mudur yardimcisi|zumre baskani|teacher|principal)$/.test(wordsOf(text)) &&
    !text.trim().endsWith('.')
  );
}

/** Opens the footnotes or signatures. */
export function isClosing(text: string): boolean {
  const opening =
    /^\W*((is)?bu (\w+ ){0,4}plan|not(lar|e|es)? ?:|(toplam|total)( ders saati)?\W*$|(zumre )?ogretmenleri? ?(:|$))/;
  return (
    opening.test(fold(text.slice(0, 80))) ||
    /^(uygundur|olur|imza|approved)\b/.test(wordsOf(text)) ||
    isJobTitle(text)
  );
}
