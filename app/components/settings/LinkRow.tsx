import type { FC } from 'react';
import Icon from '../Icon';
import IconRow, { type IconRowProps } from '../IconRow';
import Touchable from '../Touchable';

interface LinkRowProps extends IconRowProps {
  onPress: () => void;
}

const LinkRow: FC<LinkRowProps> = ({ onPress, ...rowProps }) => (
  <Touchable onPress={onPress}>
    <IconRow {...rowProps}>
      {!rowProps.isDanger && (
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      )}
    </IconRow>
  </Touchable>
);

export default LinkRow;
