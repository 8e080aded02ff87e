import { memo, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../i18n/formatters';
import { useAppSelector } from '../../redux/hooks';
import SectionTitle from '../SectionTitle';

interface HistoryDateTitleProps {
  localDate: string;
}

const HistoryDateTitle: FC<HistoryDateTitleProps> = ({ localDate }) => {
  const { i18n } = useTranslation();
  const today = useAppSelector(state => state.device.today);

  return (
    <SectionTitle title={formatDate(i18n, localDate, today, 'longDate')} />
  );
};

export default memo(HistoryDateTitle);
