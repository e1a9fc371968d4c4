import { useState } from 'react';
import { useServices } from './useServices';

/** Returns one row ID for the component's lifetime, so that a repeated save creates one row. */
export function useGeneratedId(): string {
  const [id] = useState(useServices().generateId);
  return id;
}
