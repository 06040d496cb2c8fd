import { MarginLink } from '../../../components/reader/mass/MarginLink';
import type { Neighbours } from '../../../components/reader/OpenText';
import { Chooser } from '../../../components/ui/Chooser';
import { useSettings } from '../../../contexts/SettingsContext';
import type { MassOption } from '../../../liturgy/ordo/types';
import type { Block } from '../../../liturgy/text';
import { optionChoice, type ChangeMass } from '../optionChoice';

interface OptionLinksProps extends Neighbours {
  options: readonly MassOption[];
  block: Block;
  onChange: ChangeMass;
}

/** The choices that are met just after a block of the Mass. */
export function OptionLinks({ options, block, previous, next, onChange }: OptionLinksProps) {
  const { language } = useSettings();

  function isMetHere({ name, before }: MassOption): boolean {
    if (!before) return !previous;
    // A Sequence comes and goes with its heading, so its choice stands above that.
    if (name === 'sequence') return block.part !== before && next?.part === before;
    return block.part === before && previous?.part !== before;
  }

  return options.filter(isMetHere).map((option) => {
    const choice = optionChoice(option, language, onChange);
    const needsTitle = option.name === 'sequence' || option.name === 'preface';
    return (
      <Chooser key={option.name} {...choice}>
        {(open, chosen) => (
          <MarginLink
            icon="swap-horizontal"
            label={needsTitle ? `${choice.title} · ${chosen}` : chosen}
            tinted={block.tinted && next?.tinted}
            onPress={open}
          />
        )}
      </Chooser>
    );
  });
}
