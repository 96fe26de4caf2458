import type { MessageDescriptor } from '@lingui/core';

import type { Formatter } from '../createFormatter';

/** One message for each code of `Issue`. */
export type IssueMessages<Issue extends { code: string }> = {
  [Code in Issue['code']]: (
    issue: Issue & { code: Code },
    formatter: Formatter,
  ) => MessageDescriptor;
};

export function formatIssueMessage<Issue extends { code: string }>(
  messages: IssueMessages<NoInfer<Issue>>,
  issue: Issue,
  formatter: Formatter,
): string {
  const code: Issue['code'] = issue.code;
  return formatter.i18n._(messages[code](issue, formatter));
}
