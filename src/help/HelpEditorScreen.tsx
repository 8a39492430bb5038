import { zProfileContent } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { FormCard } from '@/forms/FormCard';
import { TextField } from '@/forms/TextField';
import { t } from '@/i18n';
import { toDialString } from '@/profile/phoneNumbers';
import { RecordEditor } from '@/records/editor/RecordEditor';
import { useAccount } from '@/session/AccountContext';
import { OwnDataScope } from '@/session/PatientContext';

const helpDetailsSchema = zProfileContent.extend({
  careTeamPhone: zProfileContent.shape.careTeamPhone.refine(
    (text) => text === null || toDialString(text) !== '',
    { error: () => t('help:editor.invalidPhone') },
  ),
});

export function HelpEditorScreen() {
  const { accountId } = useAccount();
  return (
    <OwnDataScope>
      <RecordEditor
        table="profiles"
        recordId={accountId}
        draftKey="help"
        title={t('help:editor.title')}
        schema={helpDetailsSchema}
        getInitialValues={(profile) => profile!}
      >
        {({ form: { control } }) => (
          <>
            <AppText color="muted">{t('help:editor.explanation')}</AppText>
            <FormCard>
              <TextField
                control={control}
                name="careTeamName"
                label={t('help:editor.careTeamName')}
                hint={t('help:editor.careTeamNameHint')}
                isOptional
              />
              <TextField
                control={control}
                name="careTeamPhone"
                label={t('help:editor.careTeamPhone')}
                inputMode="tel"
                autoComplete="off"
                isOptional
              />
            </FormCard>
            <FormCard>
              <TextField
                control={control}
                name="seizurePlan"
                label={t('help:editor.seizurePlan')}
                hint={t('help:editor.seizurePlanHint')}
                multiline
                isOptional
              />
              <TextField
                control={control}
                name="allergies"
                label={t('help:editor.allergies')}
                hint={t('help:editor.allergiesHint')}
                multiline
                isOptional
              />
            </FormCard>
          </>
        )}
      </RecordEditor>
    </OwnDataScope>
  );
}
