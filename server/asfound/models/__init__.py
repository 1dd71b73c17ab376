"""Importing this package registers every table on Base.metadata."""

import asfound.models.auth
import asfound.models.membership
import asfound.models.rate_limit
import asfound.models.user
import asfound.models.workspace
