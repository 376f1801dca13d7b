import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector, useServices } from '@/store/hooks';

import { ConnectionButtons } from './ConnectionButtons';
import { isSameServer, type ModelConnection, ModelForm, saveModel, testModel } from './connections';

export function ModelCard(): ReactElement {
  const dispatch = useAppDispatch();
  const { secrets, modelSettings } = useServices();
  const hasOwnModel = useAppSelector((state) => state.settings.model !== null);
  const inUse = (): ModelConnection => ({
    url: '',
    name: '',
    ...modelSettings(),
    key: secrets.get('modelKey'),
  });
  const form = useForm({ resolver: standardSchemaResolver(ModelForm), defaultValues: inUse() });

  // The saved key is masked and easy to overlook, so it leaves the form while the address is another server's.
  const isSavedServer = isSameServer(useWatch({ control: form.control, name: 'url' }), modelSettings()?.url);
  useEffect(() => {
    const saved = secrets.get('modelKey');
    if (form.getValues('key') === (isSavedServer ? '' : saved))
      form.setValue('key', isSavedServer ? saved : '');
  }, [form, secrets, isSavedServer]);

  async function store(connection: ModelConnection | null): Promise<void> {
    await dispatch(saveModel(connection));
    form.reset(inUse());
  }

  return (
    <Card>
      <SectionLabel>Language model (optional)</SectionLabel>
      <Text voice="note">
        Any OpenAI-compatible server can suggest phrases and write text: Ollama, LM Studio, llama.cpp or a
        hosted one. For a server on your computer, use its address on your home network.
      </Text>
      <FormField
        testID="model-url"
        verbatim
        inputMode="url"
        control={form.control}
        name="url"
        label="Model address"
        placeholder="http://192.168.1.20:11434/v1"
      />
      <FormField
        testID="model-name"
        verbatim
        control={form.control}
        name="name"
        label="Model name"
        placeholder="As the server lists it"
      />
      <FormField
        testID="model-key"
        secureTextEntry
        verbatim
        control={form.control}
        name="key"
        label="Model key, if it needs one"
        hint={secrets.description}
      />
      <ConnectionButtons
        what="model"
        form={form}
        test={testModel}
        whileTesting="One on your own computer can take a few minutes to load."
        save={store}
        remove={hasOwnModel ? () => store(null) : undefined}
      />
    </Card>
  );
}
