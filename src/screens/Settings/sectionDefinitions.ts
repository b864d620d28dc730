import type { ComponentType } from 'react';

import type { IconName } from '@/components/Icon';
import type { SettingsSection } from '@/navigation/types';
import type { Accent } from '@/theme/colors';

import { CertificateSection } from './sections/CertificateSection';
import { DisplaySection } from './sections/DisplaySection';
import { PhonesSection } from './sections/PhonesSection';
import { ProjectionSection } from './sections/ProjectionSection';
import { RideSection } from './sections/RideSection';
import { SystemSection } from './sections/SystemSection';

type SectionDefinition = { icon: IconName; accent: Accent; Content: ComponentType };

export const SECTIONS: Record<SettingsSection, SectionDefinition> = {
  display: { icon: 'brightness-6', accent: 'violet', Content: DisplaySection },
  phones: { icon: 'cellphone-sound', accent: 'green', Content: PhonesSection },
  projection: { icon: 'near-me', accent: 'green', Content: ProjectionSection },
  ride: { icon: 'motorbike', accent: 'orange', Content: RideSection },
  certificate: { icon: 'shield-key', accent: 'amber', Content: CertificateSection },
  system: { icon: 'tune', accent: 'blue', Content: SystemSection },
};

export const SECTION_NAMES = Object.keys(SECTIONS) as SettingsSection[];
