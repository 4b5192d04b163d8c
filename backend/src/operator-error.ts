/** A fault that whoever runs the command can mend. It is printed as its message alone, without a stack. */
export class OperatorError extends Error {}
