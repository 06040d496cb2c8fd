import { Chooser, type Choice } from '../../../components/ui/Chooser';
import type { IconName } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';

interface SettingRowProps<Value> extends Choice<Value> {
  icon: IconName;
}

export function SettingRow<Value extends string>({ icon, ...choice }: SettingRowProps<Value>) {
  return (
    <Chooser {...choice}>
      {(open, chosen) => <ListRow icon={icon} overline={choice.title} title={chosen} onPress={open} />}
    </Chooser>
  );
}
