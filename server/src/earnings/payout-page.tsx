/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Payee } from '@pressrow/contract/earnings.type';
import type { ComponentChildren, VNode } from 'preact';
import { renderPlainPage } from '../platform/plain-page';
import { COUNTRIES } from './countries';

type FieldTexts = Partial<Record<keyof Payee, string>>;

interface FieldProps {
  name: keyof Payee;
  label: string;
  error?: string;
  children: ComponentChildren;
}

const FORM_STYLES = `
main { max-width: 648px; padding: 8px 16px }
label { display: block; margin: 20px 4px 6px; font-size: 14px; font-weight: 600 }
input, select { box-sizing: border-box; width: 100%; height: 50px; padding: 0 16px; border: 1px solid var(--outline);
  border-radius: 20px; background: var(--surface); color: inherit; font: inherit; outline-color: var(--primary) }
select { appearance: none; padding-right: 40px;
  background: conic-gradient(from -45deg at bottom, var(--muted) 90deg, transparent 0) right 18px center / 12px 6px no-repeat var(--surface) }
[aria-invalid="true"] { border-color: var(--danger) }
.error { margin: 6px 4px 0; color: var(--danger); font-size: 14px }
.button:active { opacity: 0.6 }
`;

function Field({ name, label, error, children }: FieldProps): VNode {
  return (
    <>
      <label for={name}>{label}</label>
      {children}
      {error && (
        <p id={`${name}-error`} class="error" role="alert">
          {error}
        </p>
      )}
    </>
  );
}

/** The form has no `action`, so it posts to its own signed URL. */
export function renderPayoutForm(
  orgName: string,
  values: FieldTexts = {},
  errors: FieldTexts = {},
): string {
  function getControlProps(name: keyof Payee): object {
    return {
      id: name,
      name,
      required: true,
      'aria-invalid': Boolean(errors[name]),
      'aria-describedby': errors[name] && `${name}-error`,
    };
  }

  return renderPlainPage(
    'Who should be paid?',
    <form method="post">
      <style dangerouslySetInnerHTML={{ __html: FORM_STYLES }} />
      <p>
        We contact this payee to arrange payouts for {orgName}. This form never
        asks for card or bank details.
      </p>
      <Field name="name" label="Payee’s name" error={errors.name}>
        <input
          {...getControlProps('name')}
          value={values.name}
          autocomplete="name"
        />
      </Field>
      <Field name="country" label="Country" error={errors.country}>
        <select {...getControlProps('country')} autocomplete="country">
          <option value="">Choose a country</option>
          {COUNTRIES.map(({ code, name }) => (
            <option value={code} selected={code === values.country}>
              {name}
            </option>
          ))}
        </select>
      </Field>
      <Field name="email" label="E-mail" error={errors.email}>
        <input
          {...getControlProps('email')}
          type="email"
          value={values.email}
          autocomplete="email"
        />
      </Field>
      <button class="button">Save details</button>
    </form>,
  );
}

export function renderPayoutSaved({ name, email }: Payee): string {
  return renderPlainPage(
    'Payout details saved',
    <p role="status">
      We will write to {name} at {email} to arrange payouts. You can go back to
      Earnings now.
    </p>,
  );
}

export function renderPayoutLinkExpired(): string {
  return renderPlainPage(
    'This link is no longer valid',
    <p>Go back to Earnings in the app, and open the form again.</p>,
  );
}
