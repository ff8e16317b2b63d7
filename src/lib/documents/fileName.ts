// Three bytes a letter at most, so a name stays under the 255 bytes that file systems allow.
const NAME_LENGTH = 80;

/** Keeps only what every file system, address and mail program accepts: "7/A: Fen" gives "7-A Fen". */
export function safeName(title: string, length: number = NAME_LENGTH): string {
  const name = title
    .normalize('NFC')
    .slice(0, length)
    .replace(/[/\\]/g, '-')
    .replace(/[^\p{L}\p{N}.()-]+/gu, ' ')
    .replace(/^[ .-]+|[ .-]+$/g, '');
  return name || 'Çetele';
}
