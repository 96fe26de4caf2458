import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

/** Returns the function that words the number of days in a period after today. */
export function useDaysLeftLabel(): (dayCount: number) => string {
  const { t } = useLingui();
  return (dayCount) =>
    dayCount === 0
      ? t`Last day`
      : t`${plural(dayCount, { one: '# day left', other: '# days left' })}`;
}
