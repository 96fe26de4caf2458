import { msg } from '@lingui/core/macro';

import type { IssueMessages } from './issueMessages';
import type { SettingsIssue } from '../../domain/issues/settingsIssue';

export const SETTINGS_MESSAGES: IssueMessages<SettingsIssue> = {
  noWorkdays: () => msg`Leave at least one working day in the week.`,
  confirmationWordMismatch: ({ confirmationWord }) =>
    msg`Nothing was deleted. Type the word ${confirmationWord} first.`,
  currencyDecimalsLocked: () =>
    msg`Decimal places cannot change once there are entries or a closed period.`,
  priceLosesDecimals: ({ name }) =>
    msg`The rate for ${name} needs more decimal places. Round that rate first.`,
  priceTooLargeForDecimals: ({ name }) =>
    msg`The rate for ${name} is too large for this many decimal places.`,
};
