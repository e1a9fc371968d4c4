import { docTypeMessages } from '../../../i18n/messages/docTypes';
import type { IconName } from '../../components/Icon';

const ICONS_BY_NAME = new Map<string, IconName>(
  Object.values(docTypeMessages).flatMap(({ presets, suggestions }) => [
    [presets.calculationSheet, 'calculator-variant-outline'],
    [presets.drawings, 'floor-plan'],
    [presets.certificate, 'certificate-outline'],
    [suggestions.envelopeCalculation, 'home-thermometer-outline'],
    [suggestions.primaryEnergyCalculation, 'lightning-bolt-outline'],
    [suggestions.specifications, 'format-list-bulleted'],
    [suggestions.conformityNotice, 'certificate-outline'],
    [suggestions.minorChangeStatement, 'file-document-edit-outline'],
    [suggestions.supervisionReport, 'clipboard-text-outline'],
  ]),
);

/** Preset and suggested names have their own icon in either language. */
export function getDocTypeIcon(docTypeName: string): IconName {
  return ICONS_BY_NAME.get(docTypeName) ?? 'file-document-outline';
}
