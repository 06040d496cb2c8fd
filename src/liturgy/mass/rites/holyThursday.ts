import type { Step } from '../../text';
import { changePart, changeStep, stepsOfRite, withoutParts, type Weave } from './weave';

const step = stepsOfRite('holy-thursday');

/** The steps of the Ordinary that have other words today. */
const REWORDED = ['communicantes', 'hanc-igitur', 'hanc-igitur-petition', 'qui-pridie', 'agnus-dei'];

/** Keeps the id, so that a bookmark made on another day finds its place. */
const inTodaysWords = ({ id, part, sungByAll }: Step): Step[] => [{ ...step(id), id, part, sungByAll, tinted: true }];

/** The evening Mass of the Lord's Supper, with the washing of feet, the procession and the stripping of the altars. */
export const holyThursday: Weave = (mass) => {
  // The procession follows the Mass at once.
  let service = withoutParts(mass, ['leonine-prayers', 'recession']);
  service = changeStep(service, 'gloria-heading', (heading) => [heading, step('bells', 'gloria')]);
  service = changePart(service, 'sermon', (sermon) => [...sermon, step('washing')]);
  for (const id of REWORDED) service = changeStep(service, id, inTodaysWords);
  service = changePart(service, 'peace', () => [step('no-peace', 'peace')]);
  // The rubric of the day leaves it out expressly.
  service = changeStep(service, 'communion-confiteor', () => []);
  service = changePart(service, 'ablutions', (ablutions) => [step('communion-psalms'), ...ablutions]);
  return [...service, step('procession'), step('stripping')];
};
