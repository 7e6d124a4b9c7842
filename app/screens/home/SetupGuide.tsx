import type { ReactElement } from 'react';

import {
  Button,
  Card,
  Column,
  IconCircle,
  ListCard,
  ListRow,
  ProgressBar,
  Text,
  TintedCircle,
} from '../../components';
import { usePreference } from '../../context/AccountContext';
import { formatCount } from '../../utils/format';
import type { SetupStep } from './useSetupSteps';

const STEP_CIRCLE_SIZE = 32;
/** An organization can work without cards and leave. */
const OPTIONAL_STEP_COUNT = 2;

/** Guides an admin from an empty organization to a working one. */
export function SetupGuide({ steps }: { steps: SetupStep[] }): ReactElement {
  const [, setIsHidden] = usePreference('isSetupGuideHidden');
  const remainingCount = steps.filter((step) => !step.result).length;
  const stepNoun = remainingCount === steps.length ? 'step' : 'more step';
  return (
    <>
      <Card>
        <Column gap="xxs">
          <Text role="heading" variant="title">
            Set up your workplace
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatCount(remainingCount, stepNoun)} and your team is ready.
          </Text>
        </Column>
        <ProgressBar label="Set-up progress" progress={1 - remainingCount / steps.length} />
      </Card>
      <ListCard>
        {steps.map((step, index) => (
          <SetupStepRow key={step.title} step={step} stepNumber={index + 1} />
        ))}
      </ListCard>
      {remainingCount <= OPTIONAL_STEP_COUNT && (
        <Button compact variant="text" label="Hide this guide" onPress={() => setIsHidden(true)} />
      )}
    </>
  );
}

function SetupStepRow({ step, stepNumber }: { step: SetupStep; stepNumber: number }): ReactElement {
  const { title, hint, result, onPress } = step;
  return (
    <ListRow
      title={title}
      subtitle={result ?? hint}
      aria-label={result && `${title}, done, ${result}`}
      leading={
        result ? (
          <IconCircle icon="checkmark" tone="success" size={STEP_CIRCLE_SIZE} />
        ) : (
          <TintedCircle tone={onPress ? 'info' : 'neutral'} size={STEP_CIRCLE_SIZE}>
            <Text
              variant="bodyStrong"
              color={onPress ? 'info' : 'textSecondary'}
              allowFontScaling={false}
            >
              {stepNumber}
            </Text>
          </TintedCircle>
        )
      }
      onPress={onPress}
    />
  );
}
