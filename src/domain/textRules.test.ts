import { parseOptionalText, parseRequiredText } from './textRules';
import { getIssue } from '../../test/support/getIssue';

describe('parseOptionalText', () => {
  it('returns null for blank text', () => {
    expect(parseOptionalText(' \u200b ', 3)).toBeNull();
  });

  it('counts code points after trimming', () => {
    expect(parseOptionalText(' 🔨🔨🔨 ', 3)).toBe('🔨🔨🔨');
  });

  it('rejects text longer than maxLength', () => {
    expect(getIssue(() => parseOptionalText('abcd', 3))).toEqual({
      code: 'textTooLong',
      maxLength: 3,
    });
  });
});

describe('parseRequiredText', () => {
  it('rejects blank text', () => {
    expect(getIssue(() => parseRequiredText('  ', 3))).toEqual({ code: 'required' });
  });
});
