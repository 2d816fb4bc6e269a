import PropTypes from 'prop-types';
import { useState } from 'react';
import Button from './Button.js';
import ConfirmDialog from './ConfirmDialog.js';

/** A button that asks its question before it acts. */
export default function ConfirmedButton({ question, body, confirm, onConfirm, ...props }) {
  const [asking, setAsking] = useState(false);
  const act = () => {
    setAsking(false);
    onConfirm();
  };
  return (
    <>
      <Button {...props} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={question}
          body={body}
          confirm={confirm}
          onConfirm={act}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}

ConfirmedButton.propTypes = {
  question: PropTypes.string.isRequired,
  body: PropTypes.string.isRequired,
  confirm: PropTypes.string.isRequired,
  onConfirm: PropTypes.func.isRequired,
};
