import { msg, plural } from '@lingui/core/macro';

import type { IssueMessages } from './issueMessages';
import type { FieldIssue } from '../../domain/issues/fieldIssue';

export const FIELD_MESSAGES: IssueMessages<FieldIssue> = {
  required: () => msg`Fill in this field.`,
  textTooLong: ({ maxLength }) =>
    msg`${plural(maxLength, { one: 'Use at most # character.', other: 'Use at most # characters.' })}`,
  notANumber: () => msg`This is not a number. Check for letters or extra separators.`,
  negativeNumber: () => msg`Enter the number without a minus sign.`,
  zeroNumber: () => msg`Must be more than 0.`,
  ambiguousNumber({ integerDigits, trailingDigits }, { separators }) {
    const wholeNumber = integerDigits + trailingDigits;
    // Any count of decimals but three is unambiguous.
    const fraction = trailingDigits.endsWith('0')
      ? trailingDigits.slice(0, 2)
      : `${trailingDigits}0`;
    const decimalNumber = integerDigits + separators.decimal + fraction;
    return msg`The separator could mean thousands or decimals. Type ${wholeNumber} or ${decimalNumber}.`;
  },
  tooManyDecimals: ({ decimals }) =>
    decimals === 0
      ? msg`Enter a whole number, without decimals.`
      : msg`${plural(decimals, { one: 'Use at most # decimal place.', other: 'Use at most # decimal places.' })}`,
  numberTooSmall(issue, { formatDecimal }) {
    const minimum = formatDecimal(issue.minimum, issue.decimals);
    return msg`Must be at least ${minimum}.`;
  },
  numberTooLarge(issue, { formatDecimal }) {
    const maximum = formatDecimal(issue.maximum, issue.decimals);
    return msg`Must be at most ${maximum}.`;
  },
};
