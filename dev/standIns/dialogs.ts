import './dialogs.css';

import type { DialogService } from '../../services/types';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** `Alert.alert` does nothing in a browser. Like a system alert, this dialog is outside the React tree and above it. */
export const dialogs: DialogService = {
  showDialog: ({ title, message, buttons, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      const dialog = createElement('dialog', { className: 'system-dialog', role: 'alertdialog', ariaLabel: title });
      const closeDialog: typeof resolve = (value) => {
        dialog.close();
        dialog.remove();
        resolve(value);
      };
      dialog.oncancel = () => closeDialog(null);
      dialog.append(
        // The title takes the initial focus, so that Enter chooses no button.
        createElement('h2', { textContent: title, tabIndex: -1, autofocus: true }),
        createElement('p', { textContent: message }),
        ...buttons.map(({ label, value, isDestructive }) =>
          createElement('button', {
            textContent: label,
            className: isDestructive ? 'destructive' : 'primary',
            onclick: () => closeDialog(value),
          }),
        ),
        createElement('button', { textContent: cancelLabel, onclick: () => closeDialog(null) }),
      );
      document.body.append(dialog);
      dialog.showModal();
    }),
};
