import type { MessageDescriptor } from '@lingui/core';

import type { Formatter } from '../createFormatter';

/** One message for each code of `Issue`. */
export type IssueMessages<Issue extends { code: string }> = {
  [Code in Issue['code']]: (
    issue: Issue & { code: Code },
    formatter: Formatter,
  ) => MessageDescriptor;
};
