import type { Now } from '../../../contexts/NowContext';
import { useSitting } from '../../../hooks/useSitting';
import { nightMassAt } from '../../../liturgy/ordo';
import type { ScreenProps, TextParams } from '../../../routes';
import { MassReader } from '../components/MassReader';
import { useUsualMass } from '../hooks/useUsualMass';

/** A missal that was left open and is taken up in the night turns to the Mass that Home offers as tonight's. */
function massOfTheNight({ today, hour }: Now): TextParams<'latin-mass'> | undefined {
  const night = nightMassAt(today, hour);
  return night && { date: night.date, mass: night.choice };
}

export function LatinMassScreen({ route }: ScreenProps<'latin-mass'>) {
  const usualMassOn = useUsualMass();
  const sitting = useSitting(route, ({ today }, asked) => usualMassOn(asked?.date ?? today), massOfTheNight);
  return <MassReader sitting={sitting} />;
}
