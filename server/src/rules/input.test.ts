import { describe, expect, test } from 'vitest';

import {
  parseCode,
  parseDailyMinMinutes,
  parseDisplayName,
  parseEmail,
  parseReminderTime,
  parseTeamName,
} from './input';

const parserCases = [
  {
    parse: parseEmail,
    accepted: [
      [' Alex+Gym@Example.COM ', 'alex+gym@example.com'],
      ["o'neil@mail.example.co.uk", "o'neil@mail.example.co.uk"],
      ['ａｌｅｘ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'alex@example.com'],
      ['\u200ealex@example.com', 'alex@example.com'],
    ],
    rejected: [
      [' ', 'empty'],
      ['alex@example', 'invalidFormat'],
      ['alex..b@example.com', 'invalidFormat'],
      ['a@example.com,b@example.com', 'invalidFormat'],
      ['a@example.com\r\nBcc: b@example.com', 'unsupportedCharacter'],
      ['jürgen@example.com', 'unsupportedCharacter'],
      [`${'a'.repeat(243)}@example.com`, 'tooLong'],
    ],
  },
  {
    parse: parseDisplayName,
    accepted: [
      ['  Alex ', 'Alex'],
      ['李', '李'],
      ['💪'.repeat(24), '💪'.repeat(24)],
      ['علی\u200cرضا', 'علی\u200cرضا'],
    ],
    rejected: [
      ['\u3000', 'empty'],
      ['\u200b\u3164', 'empty'],
      ['💪'.repeat(25), 'tooLong'],
      ['Al\nex', 'controlCharacter'],
      ['Al\u202eex', 'controlCharacter'],
      ['Alex\ud83d', 'controlCharacter'],
    ],
  },
  {
    parse: parseTeamName,
    accepted: [
      ['AB', 'AB'],
      ['a'.repeat(30), 'a'.repeat(30)],
    ],
    rejected: [
      [' 💪 ', 'tooShort'],
      ['a'.repeat(31), 'tooLong'],
    ],
  },
  {
    parse: parseCode,
    accepted: ['048 213', '048–213', '０４８２１３', '٠٤٨٢١٣', '۰۴۸۲۱۳', '\u202a048213\u202c'].map(
      (text) => [text, '048213'],
    ),
    rejected: [
      [' - ', 'empty'],
      ['O48213', 'notDigits'],
      ['48213', 'wrongLength'],
      ['0482130', 'wrongLength'],
    ],
  },
  {
    parse: parseDailyMinMinutes,
    accepted: [
      [' 5 ', 5],
      ['١٢٠', 120],
    ],
    rejected: [
      ['', 'empty'],
      ['7.5', 'notWholeNumber'],
      ['4', 'tooSmall'],
      ['121', 'tooLarge'],
    ],
  },
  {
    parse: parseReminderTime,
    accepted: [
      ['7:30', '07:30'],
      ['２３：５９', '23:59'],
    ],
    rejected: ['24:00', '18:60', '6 pm'].map((text) => [text, 'invalidFormat']),
  },
];

describe.each(parserCases)('$parse.name', ({ parse, accepted, rejected }) => {
  test.each(accepted)('normalises %j to %j', (text, value) => {
    expect(parse(text)).toEqual({ isValid: true, value });
  });

  test.each(rejected)('rejects %j as %s', (text, issue) => {
    expect(parse(text)).toEqual({ isValid: false, issue });
  });
});
