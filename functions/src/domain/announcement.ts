import { splitWords } from '../../../contract/text';
import { mentionsSelfHarm } from './selfHarm';

const DISTANCE = String.raw`(\S+ ){1,4}(meters|metres|m|feet|yards|kilometers?|kilometres?|km|miles?)`;
const MANEUVER =
  '((turn|keep|bear|make a|use the) (\\w+ )?(left|right)|merge|exit|take the (\\w+ )?(exit|ramp)|make a u-turn)';

/** Set phrases only. A bare "Turn left" may be a learner giving directions. */
const ANNOUNCEMENT_PATTERNS = [
  new RegExp(`^(in|after) ${DISTANCE} ${MANEUVER}`),
  new RegExp(`^${MANEUVER} .{0,40}\\b(in|after) ${DISTANCE}$`),
  new RegExp(`^continue .{0,40}\\bfor ${DISTANCE}$`),
  /^(turn|keep) (left|right) onto /,
  /^at the roundabout take the /,
  /^(recalculating|rerouting|speed camera ahead)\b|^make a u-turn($| at | when | if )/,
  /^(you have|you've) (arrived at|reached) your destination|^your destination (is|will be) /,
  /^this train is bound for |\bthe train (bound )?for .{0,40} is (now )?approaching/,
  /\bthe doors are (closing|opening|on your (left|right))/,
  /^(attention (all )?(passengers|customers|shoppers)|please (stand clear|mind the gap))/,
  /(미터|\dk?m) ?(앞|후).{0,40}(좌회전|우회전|유턴|직진|방향|단속|방지턱)/,
  /경로를 (재탐색|이탈)|(경로|길) ?안내를 (시작|종료)|목적지( 부근)?에 도착(했|하였)습니다/,
  /^(이번|다음) (역|정류장|정류소)은 .{0,40}입니다|내리실 문은|(출입)?문[이을]? (닫힙니다|열립니다|닫겠습니다)|열차가 (들어오고|도착하고) 있습니다/,
];

/** The capital letter tells "This stop is Gangnam" from "This station is very crowded". */
const STOP_NAME = /^This (stop|station) is \p{Lu}/u;

/** A learner who quotes an announcement frames it with one of these. */
const LEARNER_FRAME = /\b(i|me|my|said|says|mean|means|doran)\b|영어로|라고/;

/** True for a navigation prompt or a public announcement that the microphone picked up. */
export function isAnnouncement(text: string): boolean {
  const words = splitWords(text).join(' ');
  return (
    !LEARNER_FRAME.test(words) &&
    !mentionsSelfHarm(text) &&
    (STOP_NAME.test(text) ||
      ANNOUNCEMENT_PATTERNS.some(pattern => pattern.test(words)))
  );
}
