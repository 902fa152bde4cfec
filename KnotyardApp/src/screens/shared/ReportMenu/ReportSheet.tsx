import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  complaint,
  type ReportReason,
  type ReportTarget,
} from '@knotyard/contract/api/reports';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/ErrorText';
import { ReasonPicker } from '../../../components/inbox/ReasonPicker';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useFileReport } from '../../../hooks/useReports';
import { describeError } from '../../../utils/describeError';

interface ReportSheetProps {
  target: ReportTarget;
  /** Hiding it keeps what was typed. */
  visible: boolean;
  onClose: () => void;
  onSent: () => void;
}

export const ReportSheet: React.FC<ReportSheetProps> = ({
  target,
  visible,
  onClose,
  onSent,
}) => {
  const { t } = useTranslation();
  const report = useFileReport();
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const { data, error } = complaint.safeParse({ reason, note });
  const faults = error && z.flattenError(error).fieldErrors;
  const opensMessages = ['conversation', 'person'].includes(target.targetType);

  const handleSend = (): void => {
    setWasSubmitted(true);
    if (data) {
      report.mutate({ ...target, ...data }, { onSuccess: onSent });
    }
  };

  return (
    <Sheet
      visible={visible}
      title={t(`reports.report.${target.targetType}`)}
      onClose={onClose}>
      <Text tone="muted">
        {t(opensMessages ? 'reports.privacyOfMessages' : 'reports.privacy')}
      </Text>
      <ReasonPicker value={reason} onChange={setReason} />
      {wasSubmitted && <ErrorText message={faults?.reason?.[0]} />}
      <TextField
        multiline
        label={t('reports.note')}
        value={note}
        error={faults?.note?.[0]}
        onChangeText={setNote}
      />
      {report.error && <ErrorText message={describeError(report.error)} />}
      <Button
        label={t('reports.send')}
        loading={report.isPending}
        disabled={report.disabled}
        onPress={handleSend}
      />
    </Sheet>
  );
};
