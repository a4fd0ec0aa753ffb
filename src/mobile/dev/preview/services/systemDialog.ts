import type { ShowDialog } from '../../ShowDialog'

function createTextElement<Tag extends keyof HTMLElementTagNameMap>(tag: Tag, textContent: string) {
  return Object.assign(document.createElement(tag), { textContent })
}

/** Stands in for a prompt that the phone's operating system draws. */
export const showSystemDialog: ShowDialog = ({ title, message, choices }) =>
  new Promise((resolve) => {
    const dialog = document.createElement('dialog')
    dialog.className = 'system-dialog'
    dialog.ariaLabel = title
    dialog.oncancel = (event) => event.preventDefault()
    dialog.append(createTextElement('h2', title), createTextElement('p', message))
    for (const choice of choices) {
      const button = dialog.appendChild(createTextElement('button', choice))
      button.onclick = () => {
        dialog.remove()
        resolve(choice)
      }
    }
    document.body.appendChild(dialog).showModal()
  })
