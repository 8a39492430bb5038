<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width" />
  <title>Fitbit stand-in</title>
  <style>
    body { font: 17px/1.5 system-ui, sans-serif; max-width: 26rem; margin: 2rem auto; padding: 0 1rem; }
    label { display: block; padding: 0.75rem 0; overflow-wrap: anywhere; }
    button { font: inherit; margin-top: 1rem; padding: 0.75rem 1.5rem; }
  </style>
  <h1>Fitbit stand-in</h1>
  <p>This development page takes the place of Google’s. Allow Linnet to read example data?</p>
  <form method="post">
    <input type="hidden" name="return_url" value="{{ return_url }}" />
    {% for scope in scopes %}
    <label><input type="checkbox" name="scopes" value="{{ scope }}" checked /> {{ scope.split(".")[-2] }}</label>
    {% endfor %}
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="cancel">Cancel</button>
  </form>
</html>
