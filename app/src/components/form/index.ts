export * from './DateFields';
export * from './FormFields';
export * from './FormScreen';
export * from './useLeaveGuard';
export * from './useSchemaForm';
export * from './useSubmit';
