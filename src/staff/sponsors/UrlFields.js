import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { parseWebUrl } from '@domain/schemas/parsers';
import { SponsorLogo } from '@src/sponsors/SponsorLogo';
import { Card } from '@src/ui/Card';

import { FormTextField } from '../fields/FormTextField';

const PREVIEW_HEIGHT = 104;

export function UrlField(props) {
  return <FormTextField placeholder="Optional" inputMode="url" autoCapitalize="none" {...props} />;
}

/** Previews the logo once typing has ended, so that no half-typed address is requested. */
export function LogoField() {
  const [name, logoText] = useWatch({ name: ['name', 'logoUrl'] });
  const [isTyping, setIsTyping] = useState(false);
  const logoUrl = isTyping ? null : parseWebUrl(logoText);
  return (
    <>
      <UrlField
        name="logoUrl"
        label="Logo address"
        hint="A link to an image. Until one loads, fans see the sponsor’s initials."
        onChange={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
      {logoUrl && (
        <Card>
          <SponsorLogo sponsor={{ name, logoUrl }} height={PREVIEW_HEIGHT} />
        </Card>
      )}
    </>
  );
}
