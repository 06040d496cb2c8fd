import type { Choice } from '../../components/ui/Chooser';
import type { Sitting } from '../../hooks/useSitting';
import type { Language } from '../../liturgy/languages';
import type { MassOption, OptionValue } from '../../liturgy/ordo/types';

export type ChangeMass = Sitting<'latin-mass'>['change'];

/** A choice within a Mass, as the controls take it. */
export function optionChoice(option: MassOption, language: Language, change: ChangeMass): Choice<OptionValue> {
  return {
    title: option.title[language],
    options: option.values.map(({ value, label }) => ({ value, label: label[language] })),
    value: option.chosen,
    onChoose: (value) => change({ [option.name]: value }),
  };
}
