// Select2 replaces a labelled <select> with elements that have no accessible name.
// This ready callback runs after the one in which Django creates them.
window.django?.jQuery?.(() => {
  for (const select of document.querySelectorAll("select.admin-autocomplete")) {
    const [label] = select.labels;
    const combobox = select.parentElement.querySelector("[role=combobox]");
    const textbox = combobox.querySelector("[role=textbox]");
    label.id = `${select.id}_label`;
    textbox.setAttribute("aria-labelledby", label.id);
    combobox.setAttribute("aria-labelledby", `${label.id} ${textbox.id}`);
  }
});
