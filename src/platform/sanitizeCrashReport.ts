import type { Breadcrumb, ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception|Rejection)$/;
const BUNDLE_PATTERN = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;
const ROUTE_NAME_PATTERN = /^[A-Za-z]+$/;

// error.stack starts with the message, and Sentry can parse a line of that message as a frame.
function sanitizeFrames(frames: StackFrame[], message: string): StackFrame[] {
  return frames
    .filter(({ lineno, colno }) => colno !== undefined && !message.includes(`:${lineno}:`))
    .map((frame) => ({
      filename: frame.filename?.match(BUNDLE_PATTERN)?.[0],
      function: frame.function && !message.includes(frame.function) ? frame.function : undefined,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}

function sanitizeException({ type, value = '', stacktrace, mechanism }: Exception): Exception {
  return {
    type: type?.match(ERROR_TYPE_PATTERN)?.[0] ?? 'Error',
    stacktrace: { frames: sanitizeFrames(stacktrace?.frames ?? [], value) },
    // The native transport reads these two fields to store a fatal error before the app exits.
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

function sanitizeBreadcrumb({ category, data, timestamp }: Breadcrumb): Breadcrumb[] {
  const screenName = String(data?.screenName ?? '');
  return category === 'navigation' && ROUTE_NAME_PATTERN.test(screenName)
    ? [{ category, message: screenName, timestamp }]
    : [];
}

/** Rebuilds `event` from an allowlist. Error messages are omitted: they can quote users' data. */
export function sanitizeCrashReport(event: ErrorEvent): ErrorEvent {
  const breadcrumbs = event.breadcrumbs?.flatMap(sanitizeBreadcrumb) ?? [];
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: event.platform,
    level: event.level,
    release: event.release,
    dist: event.dist,
    exception: { values: event.exception?.values?.map(sanitizeException) },
    contexts: { device: { model: event.contexts?.device?.model } },
    tags: { screen: breadcrumbs.at(-1)?.message },
    breadcrumbs,
  };
}
