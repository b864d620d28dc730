version: v2
modules:
  - path: src/services/projection/proto
lint:
  use:
    - STANDARD
  except:
    # The wire protocol is fixed: it has required fields, and 0 is a meaningful value of some enums.
    - FIELD_NOT_REQUIRED
    - ENUM_ZERO_VALUE_SUFFIX
