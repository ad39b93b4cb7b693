import type { EventSettings } from '@pressrow/contract/event.type';
import type { Control } from 'react-hook-form';

export interface EventFieldProps {
  control: Control<EventSettings>;
  readOnly: boolean;
}
