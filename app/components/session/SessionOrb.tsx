import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useInputLevel } from '../../hooks/useInputLevel';
import { useAppDispatch } from '../../redux/hooks';
import { interruptReply } from '../../redux/thunks/sessionControlThunks';
import Orb from '../Orb';
import type { OrbState } from '../OrbFace';
import Touchable from '../Touchable';
import type { SessionStatus } from './sessionStatus';

interface SessionOrbProps {
  size: number;
  status: SessionStatus;
}

const ORB_STATES: Record<SessionStatus, OrbState> = {
  listening: 'listening',
  repeatRequested: 'listening',
  thinking: 'thinking',
  stillThinking: 'thinking',
  reconnecting: 'thinking',
  speaking: 'speaking',
  muted: 'inactive',
  interruption: 'inactive',
  headsetDisconnected: 'inactive',
};

const SessionOrb: FC<SessionOrbProps> = ({ size, status }) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const inputLevel = useInputLevel();

  return (
    <Touchable
      aria-label={t('session.interrupt')}
      onPress={() => dispatch(interruptReply())}
    >
      <Orb size={size} state={ORB_STATES[status]} inputLevel={inputLevel} />
    </Touchable>
  );
};

export default SessionOrb;
