import { Fragment, type FC } from 'react';
import type { CorrectionContent } from '../../contract/session';
import { diffCorrection } from '../utils/corrections';
import AppText, { type AppTextProps } from './AppText';

interface SuggestionTextProps extends AppTextProps {
  correction: CorrectionContent;
}

/** The suggested sentence, with its changed words in bold. */
const SuggestionText: FC<SuggestionTextProps> = ({
  correction,
  ...textProps
}) => (
  <AppText {...textProps}>
    {diffCorrection(correction).map(({ text, isChanged }, index) => (
      <Fragment key={index}>
        {index > 0 && ' '}
        {isChanged ? (
          <AppText variant={textProps.variant} weight="bold" color="correction">
            {text}
          </AppText>
        ) : (
          text
        )}
      </Fragment>
    ))}
  </AppText>
);

export default SuggestionText;
