import { type BankAccount, bankRoutes } from '@hakobicho/domain/contract/monthEnd/bankAccounts';
import { normalizeText } from '@hakobicho/domain/normalize';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useApiQuery } from '../../api/queries';
import { Box, Row } from '../../components/Box';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { QueryView } from '../../components/QueryView';
import { SearchInput } from '../../components/SearchInput';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { tCommon } from '../../i18n/messages/common';
import { t } from '../../i18n/messages/transfers';

const CODE_LENGTHS = { bankCode: 4, branchCode: 3 };

function DirectorySearch({
  bankCode,
  onSelect,
}: {
  bankCode?: string;
  onSelect: (code: string) => void;
}): ReactNode {
  const [search, setSearch] = useState('');
  const query = useApiQuery(bankRoutes.search, { query: { bankCode, search } }, { keepPrevious: true });
  return (
    // A fixed minimum height keeps the search field still while the results change.
    <Box className="min-h-200 gap-1">
      <SearchInput placeholder={t('searchPlaceholder')} onSearch={setSearch} />
      <QueryView query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <Text variant="caption" className="py-6 text-center">
              {tCommon('noResults')}
            </Text>
          ) : (
            entries.map(({ code, name }) => (
              <Touchable
                key={code}
                onPress={() => onSelect(code)}
                className="flex-row items-center gap-3 border-b border-line px-1"
              >
                <Text className="flex-1">{name}</Text>
                <Text variant="caption">{code}</Text>
              </Touchable>
            ))
          )
        }
      </QueryView>
    </Box>
  );
}

/** A bank or branch code, which the user types or finds by name. */
export function InstitutionField({ field }: { field: keyof typeof CODE_LENGTHS }): ReactNode {
  const { control, setValue } = useFormContext<{ bankAccount: BankAccount }>();
  const [isSearching, setIsSearching] = useState(false);
  const account = useWatch({ control, name: 'bankAccount' });
  const code = normalizeText(account[field]);
  const bankCode = field === 'branchCode' ? normalizeText(account.bankCode) : undefined;
  const isSearchable = bankRoutes.search.query.safeParse({ bankCode }).success;
  const isComplete = isSearchable && code.length === CODE_LENGTHS[field];
  const matches = useApiQuery(
    bankRoutes.search,
    { query: { bankCode, search: code } },
    { enabled: isComplete },
  ).data;
  const match = matches?.find((entry) => entry.code === code);

  function selectCode(selectedCode: string): void {
    setValue(`bankAccount.${field}`, selectedCode, { shouldDirty: true, shouldValidate: true });
    setIsSearching(false);
  }

  return (
    <Box>
      <TextField
        control={control}
        name={`bankAccount.${field}`}
        label={t(field)}
        keyboard="integer"
        unit={match?.name}
        hint={isComplete && matches && !match ? t('unknownCode') : undefined}
        isRequired
      />
      <Row className="-mb-2">
        <Button
          label={t(`find.${field}`)}
          icon="search-outline"
          variant="text"
          disabled={!isSearchable}
          onPress={() => setIsSearching(true)}
          className="px-0"
        />
      </Row>
      {isSearching && (
        <Sheet title={t(`find.${field}`)} onClose={() => setIsSearching(false)}>
          <DirectorySearch bankCode={bankCode} onSelect={selectCode} />
        </Sheet>
      )}
    </Box>
  );
}
