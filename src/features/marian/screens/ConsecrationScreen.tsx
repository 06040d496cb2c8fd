import { Reader } from '../../../components/reader/Reader';
import { useSitting } from '../../../hooks/useSitting';
import type { ConsecrationForm } from '../../../liturgy/devotions/marian';
import type { ScreenProps } from '../../../routes';
import { FormToggle } from '../components/FormToggle';

export function ConsecrationScreen({ route }: ScreenProps<'consecration'>) {
  const sitting = useSitting(route, () => ({ form: 'long' }));
  const { text } = sitting;

  function chooseForm(form: ConsecrationForm): void {
    if (form !== text.form) sitting.turnTo({ ...text, form });
  }

  return <Reader sitting={sitting} header={{ controls: <FormToggle value={text.form} onChoose={chooseForm} /> }} />;
}
