import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { listNameSchema, MAX_LIST_NAME_LENGTH } from '@/user-data/lists';

interface ListNameFormProps {
  initialName?: string;
  submitLabel: string;
  onSubmit(name: string): Promise<unknown>;
}

/** The name field and its button, for a sheet that creates or renames a list. */
export function ListNameForm({ initialName = '', submitLabel, onSubmit }: ListNameFormProps) {
  const { t } = useLingui();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const result = listNameSchema.safeParse(name);
  const showsError = !result.success && (hasSubmitted || name.trim() !== '');

  async function submitName() {
    setHasSubmitted(true);
    if (!result.success || isSaving) return;
    setIsSaving(true);
    await onSubmit(result.data);
    setIsSaving(false);
  }

  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        label={t`List name`}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        returnKeyType="done"
        lengthLimit={MAX_LIST_NAME_LENGTH}
        errorMessage={showsError ? t`Use 1 to ${MAX_LIST_NAME_LENGTH} characters.` : undefined}
      />
      <Button label={submitLabel} onPress={submitName} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
