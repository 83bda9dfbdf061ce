import { Modal } from 'react-native';

export function DateTimePicker({ mode, value, title, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(new FormData(event.currentTarget).get('value'));
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <div className="device-picker-backdrop">
        <form className="device-picker" data-testid="date-time-picker" onSubmit={handleSubmit}>
          <h2>{title}</h2>
          <input type={mode} name="value" aria-label={title} defaultValue={value} required />
          <button type="button" onClick={() => onCancel()}>
            {cancelLabel}
          </button>
          <button type="submit">{confirmLabel}</button>
        </form>
      </div>
    </Modal>
  );
}
