export * from './DateFields';
export * from './FormFields';
export * from './FormScreen';
export * from './useConfirmWarnings';
export * from './useLeaveGuard';
export * from './useSchemaForm';
export * from './useSubmit';
