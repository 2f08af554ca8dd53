import type { Transaction } from '@roadtally/domain/records/ledger';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { QueryScreen } from '@/components/QueryScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showToast } from '@/components/ToastHost';
import { findRecord } from '@/db/records';
import { saveTransaction } from '@/db/transactions';
import { PhotoField, writeWithPhoto } from '@/features/photos';
import { EditorScreen } from '@/forms/EditorScreen';
import { FormField } from '@/forms/FormField';
import { useEditorData } from '@/forms/use-editor-data';
import { useEditorForm, useRecordId } from '@/forms/use-editor-form';
import { useCatalog } from '@/hooks/use-catalog';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { TransactionFields } from '../components/TransactionFields';
import { getNewTransactionValues, rememberChoices } from '../data/transaction-defaults';
import {
  createTransactionFormSchema,
  getTransactionFormValues,
  type TransactionFormValues,
} from '../data/transaction-form';
import { useDeleteTransaction } from '../hooks/use-delete-transaction';

interface TransactionEditorProps {
  defaultValues: TransactionFormValues;
  transaction?: Transaction;
  isDatedByShift?: boolean;
}

function TransactionEditor({ defaultValues, transaction, isDatedByShift }: TransactionEditorProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const id = useRecordId(transaction?.id);

  const { control, close, ...submission } = useEditorForm({
    schema: createTransactionFormSchema(format),
    defaultValues,
    onSubmit: async ({ photo, ...fields }, closeEditor) => {
      await writeWithPhoto(
        account,
        photo,
        fields.type === 'income' ? 'statement' : 'receipt',
        async (writer, attachmentId) => {
          await saveTransaction(writer, id, { ...fields, attachmentId });
          if (transaction === undefined) await rememberChoices(writer, fields);
        },
      );
      showToast(t(`ledger.editor.${fields.type}.saved`, { amount: format.formatMoney(fields.amountMinor) }));
      closeEditor();
    },
  });
  const deletion = useDeleteTransaction(close);
  const [type, date] = useWatch({ control, name: ['type', 'date'] });
  const typeOptions = (['income', 'expense'] as const).map((value) => ({ value, label: t(`terms.${value}`) }));
  const dateHint = isDatedByShift && date === defaultValues.date ? t('ledger.editor.shiftDayHint') : undefined;

  return (
    <EditorScreen
      title={t(`ledger.editor.${type}.${transaction ? 'editTitle' : 'addTitle'}`)}
      headerActions={
        transaction && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('common.delete')}
            onPress={() => deletion.run(transaction)}
          />
        )
      }
      submission={submission}
    >
      <FormField control={control} name="type">
        {(field) => <SegmentedControl {...field} label={t('ledger.type')} options={typeOptions} />}
      </FormField>
      <TransactionFields
        control={control}
        transactionId={id}
        autoFocus={transaction === undefined}
        messages={{ date: { hint: dateHint } }}
      />
      <FormField control={control} name="photo">
        {(field) => <PhotoField {...field} />}
      </FormField>
    </EditorScreen>
  );
}

export function TransactionEditorScreen({ route: { params } }: ScreenProps<'TransactionEditor'>): ReactNode {
  const format = useFormat();
  const catalog = useCatalog();
  const editorProps = useEditorData(
    { isExisting: 'transactionId' in params },
    async (db): Promise<TransactionEditorProps | null> => {
      if ('transactionId' in params) {
        const transaction = await findRecord(db, 'transaction', params.transactionId);
        if (transaction === null) return null;
        // Preselects the choice that appears if the user switches the type.
        const { platformId, categoryId } = await getNewTransactionValues(db, catalog, { type: transaction.type });
        const hiddenChoice = transaction.type === 'income' ? { categoryId } : { platformId };
        return { transaction, defaultValues: { ...getTransactionFormValues(transaction, format), ...hiddenChoice } };
      }
      const shift = await findRecord(db, 'shift', params.shiftId);
      return {
        defaultValues: await getNewTransactionValues(db, catalog, params),
        isDatedByShift: params.type === 'income' && shift?.status === 'closed',
      };
    },
  );

  return (
    <QueryScreen title="" query={editorProps}>
      {(props) => <TransactionEditor {...props} />}
    </QueryScreen>
  );
}
