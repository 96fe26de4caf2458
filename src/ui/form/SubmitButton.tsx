import { useLingui } from '@lingui/react/macro';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { ValidationError } from '../../domain/ValidationError';
import { describeError } from '../../i18n/errors/describeError';
import { useFormatter } from '../../i18n/FormatterProvider';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import type { FormStatus } from './useParsedForm';

type SubmitButtonProps = Omit<ButtonProps, 'onPress' | 'isBusy'> & { form: FormStatus };

/** Shows a failed save above the button, which becomes Retry after a storage failure. */
export function SubmitButton({ form, ...buttonProps }: SubmitButtonProps): ReactNode {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { formError } = form;
  const canRetry = formError !== null && !(formError instanceof ValidationError);
  return (
    <>
      {formError !== null && <Banner tone="danger" message={describeError(formError, formatter)} />}
      <Button
        {...buttonProps}
        {...(canRetry && { label: t`Retry`, icon: RotateCw })}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
