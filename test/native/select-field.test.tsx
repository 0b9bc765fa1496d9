import '@/src/shared/i18n/i18n';

import { Picker } from '@react-native-picker/picker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SelectField } from '@/src/shared/ui/SelectField';

const OPTIONS = [
  { value: 'doctor', label: 'Doctor' },
  { value: 'nurse', label: 'Nurse' },
];

function renderField() {
  const onChange = jest.fn();
  render(<SelectField label="Profession" options={OPTIONS} value={null} onChange={onChange} />);
  return onChange;
}

function defineIosTests() {
  it('does not mount the wheel when expanded', () => {
    renderField();

    fireEvent.press(screen.getByRole('combobox', { name: 'Profession' }));

    expect(screen.UNSAFE_queryByType(Picker)).toBeNull();
  });
}

function defineAndroidTests() {
  it.each([
    [0, []],
    [2, [['nurse']]],
  ])('reports the dropdown position %d as %j', (position, expectedCalls) => {
    const onChange = renderField();

    fireEvent(screen.getByLabelText('Profession'), 'select', { nativeEvent: { position } });

    expect(onChange.mock.calls).toEqual(expectedCalls);
  });
}

describe('SelectField', Platform.OS === 'ios' ? defineIosTests : defineAndroidTests);
