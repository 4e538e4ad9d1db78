/** `headerLines` are pairs of content and label. */
export function formatRinexFile(
  version: string,
  fileType: string,
  headerLines: string[][],
  bodyLines: string[],
) {
  const header = [
    [version.padStart(9).padEnd(20) + fileType, 'RINEX VERSION / TYPE'],
    ...headerLines,
    ['', 'END OF HEADER'],
  ];
  return [...header.map(([content, label]) => content.padEnd(60) + label), ...bodyLines, ''].join(
    '\n',
  );
}
