/** Shows a prompt outside the app's own interface, and resolves with the choice that was pressed. */
export type ShowDialog = <const Choice extends string>(dialog: {
  title: string
  message: string
  choices: Choice[]
}) => Promise<Choice>
