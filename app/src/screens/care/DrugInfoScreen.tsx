import { getLabelQuery, type DrugLabel } from '@cleartide/core';
import { describeDose } from '../../components/care/describeDose';
import {
  Button,
  Callout,
  Collapsible,
  EmptyState,
  Heading,
  ListGroup,
  ScrollScreen,
  Section,
  Skeleton,
  Text,
  ValueRow,
} from '../../components/ui';
import { useDrugLabel } from '../../hooks/queries/useCareRecords';
import { useFormatter, useTranslate } from '../../i18n/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { FileTextIcon, PillIcon } from '../../theme/icons';

function LabelContent({ label }: { label: DrugLabel }) {
  const t = useTranslate();
  const { formatDate } = useFormatter();
  return (
    <>
      <ListGroup title={t('drug.origin')}>
        <ValueRow label={t('drug.name')} value={label.genericName} />
        <ValueRow label={t('drug.route')} value={label.route} />
        <ValueRow label={t('drug.date')} value={formatDate(label.effectiveDate)} />
      </ListGroup>
      <Section>
        {label.sections.map(({ key, text }, index) => (
          <Collapsible
            key={key}
            title={t(`labelSection.${key}`)}
            tone={key === 'boxed_warning' ? 'urgent' : 'neutral'}
            isInitiallyOpen={index === 0}
          >
            {text.split(/\n+/).map((paragraph, paragraphIndex) => (
              <Text key={paragraphIndex} selectable accessibilityLanguage="en">
                {paragraph}
              </Text>
            ))}
          </Collapsible>
        ))}
      </Section>
    </>
  );
}

export function DrugInfoScreen({ route }: ScreenProps<'DrugInfo'>) {
  const medication = route.params;
  const t = useTranslate();
  const { data: label, isPending, isError, refetch } = useDrugLabel(getLabelQuery(medication));
  return (
    <ScrollScreen title={t('drug.title')}>
      <Heading variant="title">{medication.name}</Heading>
      <Callout
        tone="primary"
        icon={PillIcon}
        title={describeDose(medication)}
        message={t('drug.doseComesFirst')}
      />
      {isPending && <Skeleton />}
      {label && <LabelContent label={label} />}
      {!isPending && !label && (
        <EmptyState
          icon={FileTextIcon}
          title={t('error.label_unavailable')}
          message={t(isError ? 'connection.requestFailed' : 'drug.askTeam')}
        >
          {isError && <Button variant="secondary" label={t('common.retry')} onPress={refetch} />}
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
