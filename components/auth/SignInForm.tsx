import { getLocales } from 'expo-localization';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Fill, WrappingRow } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useSignIn } from '@/hooks/useSignIn';
import { getCountry } from '@/utils/countries';
import { parsePhoneInput } from '@/utils/phoneNumber';

import { CountryPicker } from './CountryPicker';
import { ForgotPasswordLink } from './ForgotPasswordLink';

/** With less room than this beside the country picker, the field moves below it. */
const MIN_PHONE_FIELD_WIDTH = 136;

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { signIn, isPending, failure } = useSignIn();
  const { fontScale } = useWindowDimensions();
  const passwordRef = useRef<TextInput>(null);
  const [country, setCountry] = useState(() => getCountry(getLocales()[0].regionCode));
  const [phoneInput, setPhoneInput] = useState('');
  const [password, setPassword] = useState('');
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const phoneNumber = parsePhoneInput(phoneInput, country.code);
  const phoneErrorKey = phoneInput.trim() === '' ? 'phoneRequired' : 'phoneInvalid';
  const phoneError = hasSubmitted && !phoneNumber ? t(`signIn.errors.${phoneErrorKey}`) : undefined;
  const passwordError = hasSubmitted && password === '' ? t('signIn.errors.passwordRequired') : undefined;

  function handlePhoneBlur(): void {
    if (!phoneNumber?.country) return;
    setCountry(getCountry(phoneNumber.country));
    setPhoneInput(phoneNumber.formatNational());
  }

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (phoneNumber && password !== '' && !isPending) signIn({ phone: phoneNumber.number, password });
  }

  return (
    <Column $gap={16}>
      <FormField label={t('signIn.phone')} error={phoneError}>
        <WrappingRow $gap={8}>
          <CountryPicker country={country} onChange={setCountry} />
          <Fill style={{ minWidth: MIN_PHONE_FIELD_WIDTH * Math.min(fontScale, MAX_FONT_SCALE.content) }}>
            <TextField
              aria-label={t('signIn.phone')}
              value={phoneInput}
              onChangeText={setPhoneInput}
              onBlur={handlePhoneBlur}
              onSubmitEditing={() => passwordRef.current?.focus()}
              hasError={phoneError !== undefined}
              autoComplete="tel"
              keyboardType="phone-pad"
              returnKeyType="next"
              submitBehavior="submit"
            />
          </Fill>
        </WrappingRow>
      </FormField>
      <FormField label={t('signIn.password')} error={passwordError}>
        <TextField
          ref={passwordRef}
          aria-label={t('signIn.password')}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={handleSubmit}
          hasError={passwordError !== undefined}
          secureTextEntry={!isPasswordShown}
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          returnKeyType="go"
          accessory={
            <IconButton
              isPlain
              icon={isPasswordShown ? 'eye-off' : 'eye'}
              label={t(isPasswordShown ? 'signIn.hidePassword' : 'signIn.showPassword')}
              onPress={() => setIsPasswordShown(!isPasswordShown)}
            />
          }
        />
      </FormField>
      {failure && <Notice tone="error" message={t(`signIn.errors.${failure}`)} />}
      <Column $gap={8}>
        <Button label={t('signIn.submit')} isBusy={isPending} onPress={handleSubmit} />
        <ForgotPasswordLink />
      </Column>
    </Column>
  );
}
