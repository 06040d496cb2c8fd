import { useTranslate } from '../../contexts/MenusContext';
import { DiskFullError } from '../../services/content/database';
import { Button } from './Button';
import { Message } from './Message';

interface ContentFaultProps {
  error: Error;
  onRetry(): void;
}

/** Says why the content database could not be read. */
export function ContentFault({ error, onRetry }: ContentFaultProps) {
  const t = useTranslate();
  return (
    <Message
      icon="alert-circle-outline"
      text={t(error instanceof DiskFullError ? 'faults.diskFull' : 'faults.content')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </Message>
  );
}
