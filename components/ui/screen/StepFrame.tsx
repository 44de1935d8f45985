import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { SPACING } from '@/lib/theme/metrics';

import { moveFocus } from '../focus';
import { Typography } from '../Typography';
import { CloseButton } from './LeaveButton';
import { ScrollScreen } from './ScrollScreen';
import { StepFooter } from './StepFooter';

type Props = {
  title: string;
  /** Shown above the question. */
  preface?: ReactNode;
  question: string;
  hint: string;
  stepIndex: number;
  stepCount: number;
  submitCount: number;
  onBack: () => void;
  onNext: () => void;
  children: ReactNode;
};

/** The frame that the wizard and the reflection share. */
export function StepFrame({
  title,
  preface,
  question,
  hint,
  stepIndex,
  stepCount,
  submitCount,
  onBack,
  onNext,
  children,
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const questionRef = useRef<View>(null);
  const isLastStep = stepIndex === stepCount - 1;

  useEffect(() => moveFocus(questionRef.current), [stepIndex]);

  return (
    <ScrollScreen
      title={title}
      pageKey={stepIndex}
      submitCount={submitCount}
      headerLeft={<CloseButton />}
      footer={
        <StepFooter
          nextLabel={isLastStep ? t('common.finish') : t('common.next')}
          onBack={stepIndex > 0 ? onBack : undefined}
          onNext={onNext}
        />
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('common.step', { number: stepIndex + 1, total: stepCount })}
        style={styles.marks}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.mark,
              { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
            ]}
          />
        ))}
      </View>
      {preface}
      <View ref={questionRef} accessible tabIndex={-1} style={styles.question}>
        <Typography role="heading" variant="title">
          {question}
        </Typography>
        <Typography color="muted">{hint}</Typography>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: 6 },
  mark: { flex: 1, height: 4, borderRadius: 2 },
  question: { gap: SPACING.tight },
});
