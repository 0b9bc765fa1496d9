import { zodResolver } from '@hookform/resolvers/zod';
import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { buildChoiceSchema, buildDateSchema } from '@/src/shared/format/field-schemas';
import { Button } from '@/src/shared/ui/Button';
import { MultiChipGroup } from '@/src/shared/ui/ChipGroup';
import { DatePickerContext, type DatePickerProps } from '@/src/shared/ui/date-picker-context';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { FormDateField } from '@/src/shared/ui/form/FormDateField';
import { FormSelectField } from '@/src/shared/ui/form/FormSelectField';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { ZScoreCard } from '@/src/shared/ui/results/ZScoreCard';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { ContentWidthContext } from '@/src/shared/ui/use-content-width';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

const SEX_OPTIONS = [
  { value: 'F', label: 'Female' },
  { value: 'M', label: 'Male' },
];
const formSchema = z.object({ dob: buildDateSchema(), sex: buildChoiceSchema(['F', 'M']) });
const Stack = createNativeStackNavigator();

type FormScreenProps = { onSave?: (values: unknown) => void };

function FormScreen({ onSave }: FormScreenProps) {
  const navigation = useNavigation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { dob: '01/01/1970', sex: 'F' },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const saveForm = handleSubmit((values) => {
    onSave?.(values);
    guard.allowLeave();
    navigation.goBack();
  });

  return (
    <ScreenLayout title="Form" footer={<Button label="Save" onPress={saveForm} />}>
      <FormDateField control={control} name="dob" label="Date of birth" />
      <FormSelectField control={control} name="sex" label="Sex" options={SEX_OPTIONS} />
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}

function FakeDatePicker({ onConfirm }: DatePickerProps) {
  return <Button label="Pick" onPress={() => onConfirm(new Date(1968, 7, 12))} />;
}

function renderForm(props: FormScreenProps = {}) {
  return renderAsync(
    <DatePickerContext value={FakeDatePicker}>
      <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Form">{() => <FormScreen {...props} />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </DatePickerContext>,
  );
}

const pressButton = (name: string) => fireEventAsync.press(screen.getByRole('button', { name }));
const typeDate = (text: string) =>
  fireEventAsync.changeText(screen.getByLabelText('Date of birth'), text);
const queryFormTitle = () => screen.queryByRole('heading', { name: 'Form' });

describe('form fields', () => {
  it('shows how a typed date was read', async () => {
    await renderForm();

    await typeDate('3.4.1968');

    expect(screen.getByText('3 April 1968')).toBeOnTheScreen();
  });

  it('writes a picked date into the input', async () => {
    await renderForm();

    await pressButton('Open calendar');
    await pressButton('Pick');

    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('12/08/1968');
  });

  it('shows why a date was refused', async () => {
    await renderForm();

    await typeDate('12/08/68');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all four digits of the year.');
  });

  it('submits the selected option', async () => {
    const onSave = jest.fn();
    await renderForm({ onSave });

    await fireEventAsync.press(screen.getByRole('combobox', { name: 'Sex' }));
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Male' }));
    await pressButton('Save');

    expect(onSave).toHaveBeenCalledWith({ dob: '1970-01-01', sex: 'M' });
  });
});

describe('DiscardGuard', () => {
  async function leaveEditedForm() {
    await renderForm();
    await typeDate('3.4.1968');
    await pressButton('Back');
  }

  it('leaves an unchanged form without asking', async () => {
    await renderForm();

    await pressButton('Back');

    expect(queryFormTitle()).toBeNull();
  });

  it('keeps the typed text after Keep editing', async () => {
    await leaveEditedForm();

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('3.4.1968');
  });

  it('leaves after Discard', async () => {
    await leaveEditedForm();

    await pressButton('Discard');

    expect(queryFormTitle()).toBeNull();
  });

  it('leaves an edited form without asking after a save', async () => {
    await renderForm();

    await typeDate('3.4.1968');
    await pressButton('Save');

    expect(queryFormTitle()).toBeNull();
  });
});

it('ignores a press on a busy button', async () => {
  const onPress = jest.fn();
  await renderAsync(<Button label="Save" isBusy onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});

it('returns selected chips in the order of the options', async () => {
  const onChange = jest.fn();
  await renderAsync(
    <MultiChipGroup label="Sex" options={SEX_OPTIONS} values={['M']} onChange={onChange} />,
  );

  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Female' }));

  expect(onChange).toHaveBeenCalledWith(['F', 'M']);
});

it('names each column in the accessible label of a table row', async () => {
  const cells = [{ text: '1.78↓', accessibilityLabel: '1.78 low' }, { text: '2.66' }];
  const table = {
    columns: ['Best', 'Pred'],
    rows: [{ label: 'FEV1', unit: 'L', cells }],
    footnote: null,
  };

  await renderAsync(
    <ContentWidthContext value={330}>
      <TableCard table={table} />
    </ContentWidthContext>,
  );

  expect(screen.getByLabelText('FEV1 (L), Best 1.78 low, Pred 2.66')).toBeOnTheScreen();
});

it('exposes a chart as an image named by its summary', async () => {
  const rows = [
    { label: 'FVC', zScore: -0.5, postZScore: null, accessibilityLabel: 'FVC is normal.' },
  ];

  await renderAsync(
    <ContentWidthContext value={330}>
      <ZScoreCard rows={rows} />
    </ContentWidthContext>,
  );

  expect(screen.getByRole('img', { name: 'FVC is normal.' })).toBeOnTheScreen();
});
